/** Runs the checks of the phone builds that need neither Xcode nor the Android SDK. */
import { mkdirSync, rmSync } from 'node:fs';

import { checkBundle } from './checkBundle';
import { checkAutolinking, checkCodegen } from './checkNativeModules';
import { checkXcodeProject, checkXmlFiles } from './checkProjectFiles';
import { OUTPUT_DIRECTORY } from './commands';

/** Each check returns a summary or throws. */
const CHECKS: Record<string, () => string> = {
  XML: checkXmlFiles,
  'Xcode project': checkXcodeProject,
  Autolinking: checkAutolinking,
  Codegen: checkCodegen,
  'Android bundle': () => checkBundle('android'),
  'iOS bundle': () => checkBundle('ios'),
};

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

for (const [name, runCheck] of Object.entries(CHECKS)) {
  try {
    console.log(`PASS ${name}: ${runCheck()}`);
  } catch (error) {
    console.error(`FAIL ${name}: ${error instanceof Error ? error.message : error}`);
    process.exitCode = 1;
  }
}
