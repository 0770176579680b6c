import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { dependencies } from '../package.json';
import { packageDirectories } from '../src/features/about/licenses.json';
import { listPackageDirectories } from './licenses/listPackageDirectories';
import { buildReleaseBundle, runReactNativeCli } from './releaseBundle';
import { TEST_COMPANY, TEST_DRIVER, TEST_PASSWORD } from './testLogins';

const ROOT_DIRECTORY = path.join(__dirname, '..');
const MODULES_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules');
const UNSHIPPED_MODULE_PATTERN =
  /^(dev|test|bench|backend|node_modules\/react-native-web)\//;
const HERMESC_PATH = path.join(
  MODULES_DIRECTORY,
  `hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`,
);

const cliConfigSchema = z.object({
  dependencies: z.record(
    z.string(),
    z.object({ platforms: z.record(z.string(), z.unknown()) }),
  ),
});

function hasNativeCode(packageName: string): boolean {
  const directory = path.join(MODULES_DIRECTORY, packageName);
  return (
    existsSync(path.join(directory, 'android')) ||
    readdirSync(directory).some(name => name.endsWith('.podspec'))
  );
}

function checkAutolinking(): void {
  const linkedPackages = cliConfigSchema.parse(
    JSON.parse(runReactNativeCli(['config'])),
  ).dependencies;
  const nativeNames = Object.keys(dependencies).filter(
    name => name !== 'react-native' && hasNativeCode(name),
  );
  const unlinkedNames = nativeNames.filter(
    name => !Object.values(linkedPackages[name]?.platforms ?? {}).some(Boolean),
  );
  if (unlinkedNames.length > 0) {
    throw new Error(`Not autolinked: ${unlinkedNames.join(', ')}`);
  }
  console.log(`autolinking: ${nativeNames.length} native packages`);
}

function checkLicenses(modulePaths: string[]): void {
  const unlistedDirectories = listPackageDirectories(modulePaths).filter(
    directory => !packageDirectories.includes(directory),
  );
  if (unlistedDirectories.length > 0) {
    throw new Error(
      `licenses.json lacks ${unlistedDirectories.join(', ')}. Run "npm run licenses".`,
    );
  }
}

function checkReleaseBundle(platform: 'android' | 'ios'): void {
  const { bundlePath, modulePaths } = buildReleaseBundle(platform);
  const bundle = readFileSync(bundlePath, 'utf8');
  const leaks = [
    ...modulePaths.filter(modulePath =>
      UNSHIPPED_MODULE_PATTERN.test(modulePath),
    ),
    ...[TEST_COMPANY.code, TEST_DRIVER.username, TEST_PASSWORD].filter(text =>
      bundle.includes(text),
    ),
  ];
  if (leaks.length > 0) {
    throw new Error(
      `The ${platform} release bundle contains: ${leaks.join(', ')}`,
    );
  }
  checkLicenses(modulePaths);

  execFileSync(HERMESC_PATH, [
    '-w',
    '-O',
    '-emit-binary',
    '-out',
    `${bundlePath}.hbc`,
    bundlePath,
  ]);
  console.log(
    `${platform}: ${modulePaths.length} modules bundled and compiled to Hermes bytecode`,
  );
}

checkAutolinking();
checkReleaseBundle('android');
checkReleaseBundle('ios');
