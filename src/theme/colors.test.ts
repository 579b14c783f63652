import { darkColors, lightColors } from './colors';

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(pair => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const PAGE_BACKGROUNDS = ['background', 'surface', 'tint', 'successTint', 'dangerTint'];
const BACKGROUNDS_BY_TEXT_COLOR = {
  text: PAGE_BACKGROUNDS,
  secondaryText: [...PAGE_BACKGROUNDS, 'track'],
  onNavy: ['primary', 'header'],
  onNavySecondary: ['primary', 'header'],
  onAction: ['action'],
  onAccent: ['accent', 'warningFill'],
  onSuccess: ['success'],
  onDanger: ['danger'],
  success: ['surface', 'successTint'],
  danger: ['background', 'surface', 'dangerTint'],
  warning: ['surface', 'warningTint'],
};

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_name, colors) => {
  it('gives every text colour a contrast of 4.5 on its backgrounds', () => {
    const lowContrastPairs = Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(([text, names]) =>
      names
        .filter(background => getContrastRatio(colors[text], colors[background]) < 4.5)
        .map(background => `${text} on ${background}`),
    );

    expect(lowContrastPairs).toEqual([]);
  });

  it('gives the text of every heatmap band a contrast of 4.5', () => {
    const ratios = Object.values(colors.heatmap).map(band =>
      getContrastRatio(band.text, band.fill),
    );

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
  });
});
