export const RESET_KEYWORD = 'RESET';

/** Ignores letter case, surrounding spaces and the full-width letters of a Japanese keyboard. */
export function isResetConfirmed(typedText: string): boolean {
  return typedText.normalize('NFKC').trim().toUpperCase() === RESET_KEYWORD;
}
