import { copyFileSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import subsetFont from 'subset-font';

import {
  BUNDLED_FONTS,
  type BundledFont,
  FONT_DIRECTORY,
  getBundledPath,
  getSourcePath,
  LICENSE_DIRECTORY,
  openFont,
} from './bundledFonts';
import { getSubsetCharacters } from './subsetCharacters';

const TEXT_DIRECTORIES = ['content', 'i18n'].map(name =>
  path.resolve(__dirname, '../../src', name),
);

/** The `name` table records of the licence text and URL, which the subsetter drops by default. */
const LICENSE_NAME_IDS = [13, 14];

async function writeFont(font: BundledFont, characters: string): Promise<void> {
  const source = readFileSync(getSourcePath(font));
  const output = font.isSubset
    ? await subsetFont(source, characters, { preserveNameIds: LICENSE_NAME_IDS })
    : source;
  const outputPath = getBundledPath(font);
  writeFileSync(outputPath, output);

  const { postscriptName } = openFont(outputPath);
  if (postscriptName !== font.postScriptName) {
    throw new Error(
      `${outputPath} has the PostScript name "${postscriptName}"; expected "${font.postScriptName}"`,
    );
  }
  console.log(`${path.basename(outputPath)}: ${Math.round(output.length / 1000)} kB`);
}

function copyLicense(font: BundledFont): void {
  const [familyName] = font.postScriptName.split('-');
  copyFileSync(
    require.resolve(`${font.sourcePackage}/LICENSE_FONT`),
    path.join(LICENSE_DIRECTORY, `${familyName}-OFL.txt`),
  );
}

async function buildFonts(): Promise<void> {
  mkdirSync(FONT_DIRECTORY, { recursive: true });
  mkdirSync(LICENSE_DIRECTORY, { recursive: true });
  const characters = getSubsetCharacters(TEXT_DIRECTORIES);
  for (const font of BUNDLED_FONTS) {
    await writeFont(font, characters);
    copyLicense(font);
  }
}

void buildFonts();
