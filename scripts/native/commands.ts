import { execFileSync } from 'node:child_process';

export const PLATFORMS = ['android', 'ios'] as const;

export type Platform = (typeof PLATFORMS)[number];

/** Ignored by Git. Paths are relative to the project root, where npm runs its scripts. */
export const OUTPUT_DIRECTORY = 'build/native';

/** Returns the standard output. Throws with the standard error if the exit status is not 0. */
export function runCommand(executable: string, args: string[]): string {
  return execFileSync(executable, args, { encoding: 'utf8', stdio: 'pipe', maxBuffer: Infinity });
}

export function runReactNativeCli(args: string[]): string {
  return runCommand(process.execPath, ['node_modules/react-native/cli.js', ...args]);
}
