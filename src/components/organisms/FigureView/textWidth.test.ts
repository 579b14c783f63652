import range from 'lodash/range';

import {
  BUNDLED_FONTS,
  CODE_FONT,
  getBundledPath,
  openFont,
} from '../../../../scripts/fonts/bundledFonts';
import { estimateTextWidth, estimateWrappedWidth } from './textWidth';

it.each(BUNDLED_FONTS.filter(font => font !== CODE_FONT))(
  'is at most 0.05 em too narrow for an ASCII character of $postScriptName',
  bundledFont => {
    const font = openFont(getBundledPath(bundledFont));
    const underestimated = range(0x20, 0x7f)
      .map(codePoint => String.fromCodePoint(codePoint))
      .filter(
        text =>
          font.layout(text).advanceWidth - estimateTextWidth(text, font.unitsPerEm) >
          0.05 * font.unitsPerEm,
      );
    expect(underestimated).toEqual([]);
  },
);

it.each([
  ['Spend per order', 'Spend'],
  ['24 / 80', '24 / 80'],
  ['1,000万円', '1,000万円'],
  ['標準偏回帰係数', '標準偏回'],
])('wraps "%s" no narrower than "%s"', (text, segment) => {
  expect(estimateWrappedWidth(text, 14)).toBe(estimateTextWidth(segment, 14));
});
