import licenseData from './licenses.json';

export type LicensedComponent = (typeof licenseData.components)[number];

/** The libraries and fonts that ship in the app. `npm run licenses` regenerates the data. */
export const LICENSED_COMPONENTS: LicensedComponent[] = licenseData.components;

/** Most licences share paragraphs, so the data stores each paragraph once. */
export function getLicenseParagraphs(componentName: string): string[] {
  return LICENSED_COMPONENTS.filter(({ name }) => name === componentName)
    .flatMap(({ paragraphIndexes }) => paragraphIndexes)
    .flatMap(index => licenseData.paragraphs[index] ?? []);
}
