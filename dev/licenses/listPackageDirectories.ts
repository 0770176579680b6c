const PACKAGE_DIRECTORY_PATTERN = /^(.*\/)?node_modules\/(@[^/]+\/)?[^/]+/;

/** Returns the sorted directories of the npm packages that contain `modulePaths`. */
export function listPackageDirectories(modulePaths: string[]): string[] {
  const directories = modulePaths.flatMap(
    modulePath => PACKAGE_DIRECTORY_PATTERN.exec(modulePath)?.[0] ?? [],
  );
  return [...new Set(directories)].sort();
}
