import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

const ROOT_DIRECTORY = path.join(__dirname, '../..');

interface Notice {
  name: string;
  /** An SPDX identifier. */
  license: string;
  text: string;
}

interface LicenseData {
  packageDirectories: string[];
  components: { name: string; license: string; paragraphIndexes: number[] }[];
  paragraphs: string[];
}

const manifestSchema = z.object({
  name: z.string(),
  license: z.string(),
  author: z.union([z.string(), z.object({ name: z.string() })]).optional(),
});

function readProjectFile(filePath: string): string {
  return readFileSync(path.join(ROOT_DIRECTORY, filePath), 'utf8');
}

/** Returns the standard text of `license`, for a component that publishes no licence file. */
function readStandardText(license: string, holder?: string): string {
  const text = readProjectFile(`dev/licenses/texts/${license}.txt`);
  return holder ? `Copyright (c) ${holder}\n\n${text}` : text;
}

function readFontNotices(): Notice[] {
  return [
    {
      name: 'Inter',
      license: 'OFL-1.1',
      text: readProjectFile('assets/fonts/OFL.txt'),
    },
    {
      name: 'Material Design Icons',
      license: 'Apache-2.0',
      text: readStandardText('Apache-2.0', 'Pictogrammers'),
    },
  ];
}

function readPackageNotice(directory: string): Notice {
  const { name, license, author } = manifestSchema.parse(
    JSON.parse(readProjectFile(`${directory}/package.json`)),
  );
  const fileName = readdirSync(path.join(ROOT_DIRECTORY, directory)).find(
    entry => /^licen[cs]e/i.test(entry),
  );
  const holder = typeof author === 'string' ? author : author?.name;
  const text = fileName
    ? readProjectFile(`${directory}/${fileName}`)
    : readStandardText(license, holder);
  return { name, license, text };
}

/** Removes hard line breaks and horizontal rules, so that the text wraps to the screen. */
export function splitParagraphs(text: string): string[] {
  return text
    .replace(/^\s*[-=]{3,}\s*$/gm, '')
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
}

/** `packageDirectories` are relative to the project root. Two versions of a package make one component. */
export function buildLicenseData(packageDirectories: string[]): LicenseData {
  const packageNotices = packageDirectories
    .map(readPackageNotice)
    .sort((first, second) => first.name.localeCompare(second.name, 'en'))
    .filter((notice, index, all) => notice.name !== all[index - 1]?.name);
  const notices = [...readFontNotices(), ...packageNotices];
  const paragraphs = [
    ...new Set(notices.flatMap(({ text }) => splitParagraphs(text))),
  ];
  const components = notices.map(({ name, license, text }) => ({
    name,
    license,
    paragraphIndexes: splitParagraphs(text).map(paragraph =>
      paragraphs.indexOf(paragraph),
    ),
  }));
  return { packageDirectories, components, paragraphs };
}
