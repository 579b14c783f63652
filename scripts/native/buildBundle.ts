import { readFileSync } from 'node:fs';
import path from 'node:path';

import { OUTPUT_DIRECTORY, type Platform, runReactNativeCli } from './commands';

interface Bundle {
  bundlePath: string;
  /** The bundled modules, relative to the project root and with forward slashes. */
  sources: string[];
}

/** Builds the release JavaScript bundle of `platform`, with its source map. */
export function buildBundle(platform: Platform): Bundle {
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
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return {
    bundlePath,
    sources: sources.map(source => path.relative('.', source).replaceAll(path.sep, '/')),
  };
}
