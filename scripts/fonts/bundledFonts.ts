import { readFileSync } from 'node:fs';
import path from 'node:path';

import { create as parseFont, type Font } from 'fontkit';

export const FONT_DIRECTORY = path.resolve(__dirname, '../../assets/fonts');
export const LICENSE_DIRECTORY = path.resolve(__dirname, '../../assets/licenses');

export interface BundledFont {
  /** Also the file name: Android selects a font by file name, and iOS by PostScript name. */
  postScriptName: string;
  sourcePackage: string;
  sourceFile: string;
  isSubset: boolean;
}

export const LATIN_FONT: BundledFont = {
  postScriptName: 'BricolageGrotesque-Regular',
  sourcePackage: '@expo-google-fonts/bricolage-grotesque',
  sourceFile: '400Regular/BricolageGrotesque_400Regular.ttf',
  isSubset: false,
};

// A subset is a Modified Version under the OFL. Noto reserves only the name "Source".
export const JAPANESE_FONT: BundledFont = {
  postScriptName: 'NotoSansJP-Regular',
  sourcePackage: '@expo-google-fonts/noto-sans-jp',
  sourceFile: '400Regular/NotoSansJP_400Regular.ttf',
  isSubset: true,
};

// "Plex" is a Reserved Font Name, so this font must stay unmodified to keep its name.
export const CODE_FONT: BundledFont = {
  postScriptName: 'IBMPlexMono-Regular',
  sourcePackage: '@expo-google-fonts/ibm-plex-mono',
  sourceFile: '400Regular/IBMPlexMono_400Regular.ttf',
  isSubset: false,
};

export const BUNDLED_FONTS: BundledFont[] = [
  LATIN_FONT,
  {
    ...LATIN_FONT,
    postScriptName: 'BricolageGrotesque-Bold',
    sourceFile: '700Bold/BricolageGrotesque_700Bold.ttf',
  },
  JAPANESE_FONT,
  {
    ...JAPANESE_FONT,
    postScriptName: 'NotoSansJP-Bold',
    sourceFile: '700Bold/NotoSansJP_700Bold.ttf',
  },
  CODE_FONT,
];

export function getBundledPath(font: BundledFont): string {
  return path.join(FONT_DIRECTORY, `${font.postScriptName}.ttf`);
}

export function getSourcePath(font: BundledFont): string {
  return require.resolve(`${font.sourcePackage}/${font.sourceFile}`);
}

export function openFont(filePath: string): Font {
  const font = parseFont(readFileSync(filePath));
  if ('fonts' in font) {
    throw new TypeError(`${filePath} is a font collection; expected a single font`);
  }
  return font;
}
