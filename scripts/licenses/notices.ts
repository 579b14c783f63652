import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import startCase from 'lodash/startCase';

import type { LicenseNotice } from '../../src/screens/Settings/LicensesScreen/licenseNotice';

const FONT_LICENSE_SUFFIX = '-OFL.txt';
const NOTICE_FILE_NAME = /^(licen[sc]e|notice|copying)\b/i;
const PACKAGE_DIRECTORY = /^.*node_modules\/(@[^/]+\/)?[^/]+/;
/** A break after a full line of prose, before a line that starts no list item or rule. */
const HARD_WRAP = /(?<=[^\n]{54}[^\n=-])\n[ \t]*(?=[^\s*=-])(?!\d[.)] |Copyright)/g;

/** Joins lines that were wrapped for a terminal, so that a narrow screen can wrap them itself. */
export function unwrapText(text: string): string {
  return text
    .replace(/\r\n/g, '\n')
    .replace(/[ \t]+$/gm, '')
    .replace(HARD_WRAP, ' ')
    .trim();
}

/** `sourcePath` has forward slashes. Returns undefined for a path outside `node_modules`. */
export function getPackageDirectory(sourcePath: string): string | undefined {
  return PACKAGE_DIRECTORY.exec(sourcePath)?.[0];
}

function readNoticeText(directory: string, fileName: string): string {
  return unwrapText(readFileSync(path.join(directory, fileName), 'utf8'));
}

export function readPackageNotice(directory: string): LicenseNotice {
  const { name, license } = JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
  if (typeof license !== 'string') {
    throw new TypeError(`${directory}/package.json has no "license" string`);
  }
  const texts = readdirSync(directory)
    .filter(fileName => NOTICE_FILE_NAME.test(fileName))
    .map(fileName => readNoticeText(directory, fileName));
  return { name, license, text: texts.length === 0 ? null : texts.join('\n\n') };
}

export function readFontNotices(directory: string): LicenseNotice[] {
  return readdirSync(directory)
    .filter(fileName => fileName.endsWith(FONT_LICENSE_SUFFIX))
    .map(fileName => ({
      name: startCase(path.basename(fileName, FONT_LICENSE_SUFFIX)),
      license: 'OFL-1.1',
      text: readNoticeText(directory, fileName),
    }));
}
