import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import clamp from 'lodash/clamp';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useChangeAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from '../atoms/AppText';
import { IconButton } from '../atoms/IconButton';

interface StepperProps {
  /** Names the value for screen readers. */
  label: string;
  value: number;
  range: { min: number; max: number };
  step?: number;
  suffix?: string;
  onChange: (value: number) => void;
}

/** Steps an integer within `range`. */
export function Stepper({
  label,
  value,
  range: { min, max },
  step = 1,
  suffix = '',
  onChange,
}: StepperProps): ReactElement {
  const { t } = useTranslation();
  const valueText = `${value}${suffix}`;
  useChangeAnnouncement(valueText);
  return (
    <View style={styles.row}>
      <IconButton
        icon={Minus}
        background="tint"
        aria-label={t('common.decrease', { label })}
        disabled={value <= min}
        onPress={() => onChange(clamp(value - step, min, max))}
      />
      <AppText variant="stem" font="figures" centered style={styles.value}>
        {valueText}
      </AppText>
      <IconButton
        icon={Plus}
        background="tint"
        aria-label={t('common.increase', { label })}
        disabled={value >= max}
        onPress={() => onChange(clamp(value + step, min, max))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  value: { minWidth: 56, paddingHorizontal: 6 },
});
