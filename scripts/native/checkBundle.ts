import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { OUTPUT_DIRECTORY, runCommand, runReactNativeCli } from './commands';
import type { Platform } from './commands';

const MAX_BYTECODE_BYTES = 5_000_000;
const FORBIDDEN_SOURCE = /^(dev|test)\/|\.test\.tsx?$|node_modules\/react-(native-web|dom)\//;
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
/** Builds the release bundle, checks its sources and size, and returns a summary. */
export function checkBundle(platform: Platform): string {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.bundle`;
  const sourceMapPath = `${bundlePath}.map`;
  // Gradle and Xcode also leave minification to hermesc.
  runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);

  const sources = listSources(sourceMapPath);
  assert(sources.includes('App.tsx'), `${sourceMapPath} does not list App.tsx.`);
  const forbiddenSources = sources.filter(source => FORBIDDEN_SOURCE.test(source));
  assert(forbiddenSources.length === 0, `The bundle contains:\n${forbiddenSources.join('\n')}`);

  const { size } = statSync(compileBytecode(bundlePath));
  assert(
    size < MAX_BYTECODE_BYTES,
    `The bytecode is ${formatSize(size)}; the limit is ${formatSize(MAX_BYTECODE_BYTES)}.`,
  );
  return `${formatSize(size)} of bytecode from ${sources.length} modules`;
}

/** Returns paths relative to the project root, with forward slashes. */
function listSources(sourceMapPath: string): string[] {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return sources.map(source => path.relative('.', source).replaceAll(path.sep, '/'));
}

/** Uses the flags of the release builds, and returns the path of the bytecode. */
function compileBytecode(bundlePath: string): string {
  const hermescPath = HERMESC_PATHS[process.platform];
  assert(hermescPath, `hermes-compiler has no executable for ${process.platform}.`);
  const bytecodePath = `${bundlePath}.hbc`;
  runCommand(`node_modules/hermes-compiler/hermesc/${hermescPath}`, [
    '-w',
    '-emit-binary',
    '-O',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  return bytecodePath;
}

function formatSize(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}
