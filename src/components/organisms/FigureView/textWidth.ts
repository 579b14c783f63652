import sumBy from 'lodash/sumBy';

/**
 * Advance widths, in em, near the widest of each class in the bundled bold fonts. Any other
 * character takes 1 em. React Native cannot measure text before layout.
 */
const CHARACTER_WIDTHS: [pattern: RegExp, width: number][] = [
  [/[ ijlI.,:;']/, 0.33],
  [/[-/()]/, 0.39],
  [/[frt]/, 0.44],
  [/[acegksvxyz]/, 0.6],
  [/\d/, 0.63],
  [/[bdhnopqu]/, 0.65],
  [/[A-LN-VX-Z]/, 0.78],
];

/** A fraction, a word or number with its Japanese unit, or up to four Japanese characters. */
const SEGMENT_PATTERN = /\d+ \/ \d+|[!-\u2fff]+[\u4e00-\u9fff]{0,2}|[\u3000-\uffff]{1,4}/g;

function getCharacterWidth(character: string): number {
  return CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? 1;
}

/** Estimates the width of `text` on one line. */
export function estimateTextWidth(text: string, fontSize: number): number {
  return Math.floor(sumBy([...text], getCharacterWidth) * fontSize) + 1;
}

/** Estimates the narrowest width at which `text` wraps without breaking a word. */
export function estimateWrappedWidth(text: string, fontSize: number): number {
  const segments = text.match(SEGMENT_PATTERN) ?? [];
  return Math.max(0, ...segments.map(segment => estimateTextWidth(segment, fontSize)));
}
