import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { dependencies } from '../package.json';
import { TEST_COMPANY, TEST_DRIVER, TEST_PASSWORD } from './testLogins';

const ROOT_DIRECTORY = path.join(__dirname, '..');
const MODULES_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, '.output/native');
const UNSHIPPED_MODULE_PATTERN =
  /^(dev|test|bench|backend|node_modules\/react-native-web)\//;
const HERMESC_PATH = path.join(
  MODULES_DIRECTORY,
  `hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`,
);

const sourceMapSchema = z.object({ sources: z.array(z.string()) });
const cliConfigSchema = z.object({
  dependencies: z.record(
    z.string(),
    z.object({ platforms: z.record(z.string(), z.unknown()) }),
  ),
});

function runReactNativeCli(args: string[]): string {
  const cliPath = path.join(MODULES_DIRECTORY, 'react-native/cli.js');
  return execFileSync(process.execPath, [cliPath, ...args], {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
  });
}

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

function checkReleaseBundle(platform: 'android' | 'ios'): void {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    // As in a Gradle or Xcode build, where Hermes makes minifying unnecessary.
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);

  const { sources } = sourceMapSchema.parse(
    JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')),
  );
  const bundle = readFileSync(bundlePath, 'utf8');
  const leaks = [
    ...sources.filter(source =>
      UNSHIPPED_MODULE_PATTERN.test(path.relative(ROOT_DIRECTORY, source)),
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

  execFileSync(HERMESC_PATH, [
    '-w',
    '-O',
    '-emit-binary',
    '-out',
    `${bundlePath}.hbc`,
    bundlePath,
  ]);
  console.log(
    `${platform}: ${sources.length} modules bundled and compiled to Hermes bytecode`,
  );
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
checkAutolinking();
checkReleaseBundle('android');
checkReleaseBundle('ios');
