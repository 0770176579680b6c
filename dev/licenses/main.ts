import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { buildReleaseBundle } from '../releaseBundle';
import { buildLicenseData } from './licenseData';
import { listPackageDirectories } from './listPackageDirectories';

const OUTPUT_PATH = path.join(
  __dirname,
  '../../src/features/about/licenses.json',
);

// The bundles show what ships. The dependency tree also contains build tools such as Babel.
const licenseData = buildLicenseData(
  listPackageDirectories([
    ...buildReleaseBundle('android').modulePaths,
    ...buildReleaseBundle('ios').modulePaths,
  ]),
);
writeFileSync(OUTPUT_PATH, `${JSON.stringify(licenseData, null, 2)}\n`);
console.log(`${OUTPUT_PATH}: ${licenseData.components.length} components`);
