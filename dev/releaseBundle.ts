import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

const ROOT_DIRECTORY = path.join(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, '.output/native');

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

interface ReleaseBundle {
  bundlePath: string;
  /** Relative to the project root. */
  modulePaths: string[];
}

export function runReactNativeCli(args: string[]): string {
  const cliPath = path.join(ROOT_DIRECTORY, 'node_modules/react-native/cli.js');
  return execFileSync(process.execPath, [cliPath, ...args], {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
  });
}

export function buildReleaseBundle(platform: 'android' | 'ios'): ReleaseBundle {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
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
  return {
    bundlePath,
    modulePaths: sources.map(source => path.relative(ROOT_DIRECTORY, source)),
  };
}
