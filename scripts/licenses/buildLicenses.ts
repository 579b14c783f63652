// Writes the notices of the fonts and of every package in the phone bundles. Run it from the
// project root after a change of dependencies: `npm run licenses`.

import { writeFileSync } from 'node:fs';

import compact from 'lodash/compact';
import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import uniqWith from 'lodash/uniqWith';

import { dependencies } from '../../package.json';
import { LICENSE_DIRECTORY } from '../fonts/bundledFonts';
import { buildBundle } from '../native/buildBundle';
import { type Platform, PLATFORMS } from '../native/commands';
import { getPackageDirectory, readFontNotices, readPackageNotice } from './notices';

const OUTPUT_PATH = 'src/screens/Settings/LicensesScreen/licenseNotices.json';

/** The dependency tree would also list build tools; the source map lists only what ships. */
function listBundledPackages(platform: Platform): string[] {
  return compact(buildBundle(platform).sources.map(getPackageDirectory));
}

const packageDirectories = uniq([
  // A direct dependency links its native code even if none of its JavaScript is bundled.
  ...Object.keys(dependencies).map(name => `node_modules/${name}`),
  ...PLATFORMS.flatMap(listBundledPackages),
]);
const libraries = sortBy(uniqWith(packageDirectories.map(readPackageNotice), isEqual), 'name');
const fonts = readFontNotices(LICENSE_DIRECTORY);

writeFileSync(OUTPUT_PATH, `${JSON.stringify({ fonts, libraries }, null, 2)}\n`);
console.log(`Wrote ${fonts.length} fonts and ${libraries.length} libraries to ${OUTPUT_PATH}.`);
