import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { OUTPUT_DIRECTORY, PLATFORMS, runReactNativeCli } from './commands';

interface PackageManifest {
  dependencies?: Record<string, string>;
  codegenConfig?: { name: string };
}

interface AutolinkingConfig {
  dependencies: Record<string, { platforms: Record<string, object | null> } | undefined>;
}

export function checkAutolinking(): string {
  const config: AutolinkingConfig = JSON.parse(runReactNativeCli(['config']));
  const packageNames = listNativeDependencies();
  for (const packageName of packageNames) {
    for (const platform of PLATFORMS) {
      assert(
        config.dependencies[packageName]?.platforms[platform],
        `${packageName} is not autolinked for ${platform}.`,
      );
    }
  }
  return `${packageNames.length} native dependencies on both platforms`;
}

export function checkCodegen(): string {
  const specNames = listNativeDependencies().flatMap(
    packageName => readManifest(`node_modules/${packageName}`).codegenConfig?.name ?? [],
  );
  for (const platform of PLATFORMS) {
    const outputPath = `${OUTPUT_DIRECTORY}/codegen-${platform}`;
    runReactNativeCli(['codegen', `--platform=${platform}`, `--outputPath=${outputPath}`]);
    const generatedPaths = readdirSync(outputPath, { recursive: true, encoding: 'utf8' });
    for (const specName of specNames) {
      assert(
        generatedPaths.some(filePath => path.parse(filePath).name === specName),
        `Codegen wrote nothing for ${specName} on ${platform}.`,
      );
    }
  }
  return `${specNames.length} specs on both platforms`;
}

/** Reads the packages themselves, so that the list does not depend on the autolinking under test. */
function listNativeDependencies(): string[] {
  return Object.keys(readManifest('.').dependencies ?? {}).filter(
    packageName =>
      packageName !== 'react-native' &&
      readdirSync(`node_modules/${packageName}`).some(
        entry => entry === 'android' || entry.endsWith('.podspec'),
      ),
  );
}

function readManifest(packageDirectory: string): PackageManifest {
  return JSON.parse(readFileSync(`${packageDirectory}/package.json`, 'utf8'));
}
