import mapValues from 'lodash/mapValues';
import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import type { Language } from '../../domain/questions/language';
import { useLanguage } from '../../i18n';
import { type ColorName, useTheme } from '../../theme';
import { splitFontRuns } from '../../theme/fontRuns';
import {
  fontFamilies,
  type FontWeight,
  getFontFamily,
  MONOSPACE_FONT_FAMILY,
  type TextVariant,
  textVariants,
} from '../../theme/typography';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Overrides the weight of `variant`. */
  weight?: FontWeight;
  /** `figures` is the Latin face in both languages; `tabular` adds equal-width digits, for a timer. */
  font?: 'language' | 'figures' | 'tabular' | 'monospace';
  centered?: boolean;
}

/** Wraps whatever the Latin face lacks in the Japanese face. */
function applyJapaneseFont(children: ReactNode, weight: FontWeight): ReactNode {
  const style = { fontFamily: fontFamilies.japanese[weight] };
  return Children.map(children, child =>
    typeof child === 'string'
      ? splitFontRuns(child).map(({ text, script }, index) =>
          script === 'latin' ? (
            text
          ) : (
            <Text key={index} style={style}>
              {text}
            </Text>
          ),
        )
      : child,
  );
}

/** The app's only text component: it applies the bundled fonts, sizes and theme colours. */
export function AppText({
  variant = 'body',
  color = 'text',
  weight = textVariants[variant].weight,
  font = 'language',
  centered = false,
  style,
  children,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const language = useLanguage();
  const fontLanguage = font === 'language' ? language : 'en';
  const fontFamily =
    font === 'monospace' ? MONOSPACE_FONT_FAMILY : getFontFamily(fontLanguage, weight);
  return (
    <Text
      {...textProps}
      style={[
        variantStyles[language][variant],
        { color: colors[color], fontFamily },
        font === 'tabular' && styles.tabular,
        centered && styles.centered,
        style,
      ]}
    >
      {fontLanguage === 'ja' ? children : applyJapaneseFont(children, weight)}
    </Text>
  );
}

function createVariantStyles(language: Language): Record<TextVariant, TextProps['style']> {
  return StyleSheet.create(
    mapValues(textVariants, ({ fontSize, lineHeight }) => ({
      fontSize,
      lineHeight: lineHeight[language],
      // Android otherwise pads a line by the tall ascent of the Japanese face.
      includeFontPadding: false,
    })),
  );
}

const variantStyles = { en: createVariantStyles('en'), ja: createVariantStyles('ja') };

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
