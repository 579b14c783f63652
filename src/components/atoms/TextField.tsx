import { type ReactElement, type ReactNode, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { useLanguage } from '../../i18n';
import { createThemedStyles, MIN_TOUCH_SIZE, radii, spacing, useTheme } from '../../theme';
import { getFontFamily, textVariants } from '../../theme/typography';
import { Icon, type LucideIcon } from './Icon';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  'aria-label': string;
  icon?: LucideIcon;
  /** A control at the end of the field, such as a clear button. */
  accessory?: ReactNode;
}

export function TextField({ icon, accessory, ...inputProps }: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  const fontFamily = getFontFamily(useLanguage(), 'regular');
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, isFocused && styles.focusedField]}>
      {icon && <Icon icon={icon} color="secondaryText" />}
      <TextInput
        {...inputProps}
        keyboardAppearance={colorScheme}
        placeholderTextColor={colors.secondaryText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, { fontFamily }]}
      />
      {accessory}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.sm,
    borderWidth: 1.5,
    borderColor: colors.strongBorder,
    backgroundColor: colors.surface,
  },
  focusedField: { borderColor: colors.action },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: 0,
    paddingRight: spacing.md,
    fontSize: textVariants.body.fontSize,
    color: colors.text,
    includeFontPadding: false,
    // `focusedField` is the focus indicator, so the input draws no outline of its own.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
