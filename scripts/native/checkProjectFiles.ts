import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { XMLValidator } from 'fast-xml-parser';
import plist, { type PlistObject } from 'plist';
import xcode from 'xcode';

import { FONT_DIRECTORY } from '../fonts/bundledFonts';

const SOURCE_DIRECTORIES = ['android/app/src', 'ios/Teichaku', 'ios/Teichaku.xcodeproj'];
const XCODE_PROJECT_PATH = 'ios/Teichaku.xcodeproj/project.pbxproj';

export function checkXmlFiles(): string {
  const xmlPaths = listSourceFiles(/\.(xml|plist|xcprivacy|storyboard|xcscheme)$/);
  for (const xmlPath of xmlPaths) {
    const result = XMLValidator.validate(readFileSync(xmlPath, 'utf8'));
    if (result !== true) {
      assert.fail(`${xmlPath}:${result.err.line}: ${result.err.msg}`);
    }
  }
  const plistPaths = listSourceFiles(/\.(plist|xcprivacy)$/);
  plistPaths.forEach(readPlist);
  return `${xmlPaths.length} files, of which ${plistPaths.length} are property lists`;
}

export function checkXcodeProject(): string {
  const { objects } = xcode.project(XCODE_PROJECT_PATH).parseSync().hash.project;

  const definedIds = new Set(Object.values(objects).flatMap(Object.keys));
  for (const [id] of readFileSync(XCODE_PROJECT_PATH, 'utf8').matchAll(/\b[0-9A-F]{24}\b/g)) {
    assert(definedIds.has(id), `${XCODE_PROJECT_PATH} refers to the undefined object ${id}.`);
  }

  const builtNames = [objects.PBXSourcesBuildPhase, objects.PBXResourcesBuildPhase]
    .flatMap(section => Object.values(section))
    .flatMap(phase => (typeof phase === 'string' ? [] : phase.files))
    .map(file => file.comment.replace(/ in (Sources|Resources)$/, ''));
  const fontNames = readdirSync(FONT_DIRECTORY).filter(name => name.endsWith('.ttf'));
  const requiredNames = listSourceFiles(/\.(swift|storyboard|xcassets|xcprivacy|strings)$/)
    .map(filePath => path.basename(filePath))
    .concat(fontNames);
  for (const name of requiredNames) {
    assert(builtNames.includes(name), `${name} is in no build phase of the Xcode project.`);
  }
  for (const name of builtNames) {
    assert(
      requiredNames.includes(name) || existsSync(`assets/${name}`),
      `The Xcode project builds ${name}, which does not exist.`,
    );
  }

  const registeredFonts = readPlist('ios/Teichaku/Info.plist').UIAppFonts as string[];
  assert.deepEqual(new Set(registeredFonts), new Set(fontNames));
  return `${builtNames.length} sources and resources, of which ${fontNames.length} are fonts`;
}

function listSourceFiles(pattern: RegExp): string[] {
  return SOURCE_DIRECTORIES.flatMap(directory =>
    readdirSync(directory, { recursive: true, encoding: 'utf8' })
      .filter(entry => pattern.test(entry))
      .map(entry => path.join(directory, entry)),
  );
}

function readPlist(plistPath: string): PlistObject {
  return plist.parse(readFileSync(plistPath, 'utf8')) as PlistObject;
}
