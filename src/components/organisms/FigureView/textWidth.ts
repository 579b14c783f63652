import sumBy from 'lodash/sumBy';

// React Native cannot measure text before layout. These widths, in em, err on the wide side.
const FULL_WIDTH_EM = 1;
const WIDE_EM = 0.95;
const CAPITAL_EM = 0.7;
const DEFAULT_EM = 0.6;
const NARROW_EM = 0.36;

/** Japanese can break anywhere, but a line shorter than this many characters is hard to read. */
const MIN_JAPANESE_LINE_LENGTH = 4;

const SEGMENT_PATTERN = new RegExp(
  `[\\u3000-\\uffff]{1,${MIN_JAPANESE_LINE_LENGTH}}|[!-\\u2fff]+`,
  'g',
);

function getCharacterWidth(character: string): number {
  if (/[^ -ÿ]/.test(character)) {
    return FULL_WIDTH_EM;
  }
  if (/[mwMW%@]/.test(character)) {
    return WIDE_EM;
  }
  if (/[ fijlrtI.,:;'()/-]/.test(character)) {
    return NARROW_EM;
  }
  return /[A-Z]/.test(character) ? CAPITAL_EM : DEFAULT_EM;
}

/** Estimates the width of `text` on one line. */
export function estimateTextWidth(text: string, fontSize: number): number {
  return Math.ceil(sumBy([...text], getCharacterWidth) * fontSize);
}

/** Estimates the narrowest width at which `text` wraps without breaking a word. */
export function estimateWrappedWidth(text: string, fontSize: number): number {
  const segments = text.match(SEGMENT_PATTERN) ?? [];
  return Math.max(0, ...segments.map(segment => estimateTextWidth(segment, fontSize)));
}
