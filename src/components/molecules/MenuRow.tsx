import compact from 'lodash/compact';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing } from '../../theme';
import { AppText } from '../atoms/AppText';
import { Icon, type LucideIcon } from '../atoms/Icon';
import { IconBadge } from '../atoms/IconBadge';
import { SwitchIndicator } from '../atoms/SwitchIndicator';
import { Touchable } from '../atoms/Touchable';

const BADGE_SIZE = 40;

interface RowLabelProps {
  title: string;
  detail?: string;
  icon?: LucideIcon;
  isDestructive?: boolean;
}

/** At a large font scale `icon` is hidden. */
function RowLabel({ title, detail, icon, isDestructive = false }: RowLabelProps): ReactElement {
  const isLargeText = useIsLargeText();
  const color = isDestructive ? 'danger' : 'text';
  return (
    <View style={[styles.label, isLargeText && styles.largeLabel]}>
      {icon && !isLargeText && (
        <IconBadge
          icon={icon}
          size={BADGE_SIZE}
          color={color}
          background={isDestructive ? 'dangerTint' : 'tint'}
        />
      )}
      <View style={styles.texts}>
        <AppText variant="label" color={color}>
          {title}
        </AppText>
        {detail !== undefined && (
          <AppText variant="caption" color="secondaryText">
            {detail}
          </AppText>
        )}
      </View>
    </View>
  );
}

/** A non-interactive row. */
export function InfoRow(labelProps: RowLabelProps): ReactElement {
  return (
    <View accessible style={[styles.row, styles.line]}>
      <RowLabel {...labelProps} />
    </View>
  );
}

interface LinkRowProps extends RowLabelProps {
  /** A short current value, such as a time. */
  value?: string;
  disabled?: boolean;
  onPress: () => void;
}

/** A row that opens a screen, a picker or a dialog. */
export function LinkRow({ value, disabled, onPress, ...labelProps }: LinkRowProps): ReactElement {
  return (
    <Touchable
      aria-label={compact([labelProps.title, value, labelProps.detail]).join(', ')}
      disabled={disabled}
      onPress={onPress}
      style={[styles.row, styles.line]}
    >
      <RowLabel {...labelProps} />
      {value !== undefined && (
        <AppText variant="stem" font="figures">
          {value}
        </AppText>
      )}
      <Icon icon={ChevronRight} color="secondaryText" />
    </Touchable>
  );
}

interface SwitchRowProps extends RowLabelProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch. */
export function SwitchRow({ isOn, onChange, ...labelProps }: SwitchRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={labelProps.title}
      aria-checked={isOn}
      accessibilityHint={labelProps.detail}
      onPress={() => onChange(!isOn)}
      style={[styles.row, styles.line]}
    >
      <RowLabel {...labelProps} />
      <SwitchIndicator isOn={isOn} />
    </Touchable>
  );
}

interface ControlRowProps extends RowLabelProps {
  /** Beside the title, or under it where the two do not fit. */
  control?: ReactNode;
  /** Under the title, at full width. */
  children: ReactNode;
}

/** A row that holds its own controls. */
export function ControlRow({ control, children, ...labelProps }: ControlRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={[styles.line, styles.wrapping]}>
        <RowLabel {...labelProps} />
        {control}
      </View>
      {children}
    </View>
  );
}

/** Insets a note or a progress bar under a row. */
export function RowFooter({ children }: { children: ReactNode }): ReactElement {
  return <View style={[styles.row, styles.footer]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  wrapping: { flexWrap: 'wrap' },
  footer: { paddingTop: 0 },
  label: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 130,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  largeLabel: { flexBasis: '100%' },
  texts: { flex: 1 },
});
