import assert from 'node:assert/strict';
import { statSync } from 'node:fs';

import { buildBundle } from './buildBundle';
import { type Platform, runCommand } from './commands';

const MAX_BYTECODE_BYTES = 5_000_000;
const FORBIDDEN_SOURCE = /^(dev|test)\/|\.test\.tsx?$|node_modules\/react-(native-web|dom)\//;
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Builds the release bundle, checks its sources and size, and returns a summary. */
export function checkBundle(platform: Platform): string {
  const { bundlePath, sources } = buildBundle(platform);
  assert(sources.includes('App.tsx'), `The source map of ${bundlePath} does not list App.tsx.`);
  const forbiddenSources = sources.filter(source => FORBIDDEN_SOURCE.test(source));
  assert(forbiddenSources.length === 0, `The bundle contains:\n${forbiddenSources.join('\n')}`);

  const { size } = statSync(compileBytecode(bundlePath));
  assert(
    size < MAX_BYTECODE_BYTES,
    `The bytecode is ${formatSize(size)}; the limit is ${formatSize(MAX_BYTECODE_BYTES)}.`,
  );
  return `${formatSize(size)} of bytecode from ${sources.length} modules`;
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
