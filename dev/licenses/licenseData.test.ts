import { dependencies } from '../../package.json';
import licenseData from '../../src/features/about/licenses.json';
import { buildLicenseData, splitParagraphs } from './licenseData';
import { listPackageDirectories } from './listPackageDirectories';

describe('licenses.json (regenerate it with `npm run licenses`)', () => {
  it('matches the installed packages', () => {
    expect(licenseData).toEqual(
      buildLicenseData(licenseData.packageDirectories),
    );
  });

  it('lists every third-party dependency of the app', () => {
    const listedNames = licenseData.components.map(({ name }) => name);

    const unlistedNames = Object.keys(dependencies).filter(
      name => !listedNames.includes(name),
    );

    expect(unlistedNames).toEqual(['@kilopost/domain']);
  });
});

it('attributes a module to its innermost package', () => {
  expect(
    listPackageDirectories([
      'src/createAppRuntime.ts',
      'node_modules/@turf/bbox/node_modules/@turf/meta/dist/index.js',
    ]),
  ).toEqual(['node_modules/@turf/bbox/node_modules/@turf/meta']);
});

it('joins the hard-wrapped lines of a paragraph', () => {
  expect(splitParagraphs('Title\n-----\nOne\r\n  two\r\n\r\nThree\n')).toEqual([
    'Title',
    'One two',
    'Three',
  ]);
});
