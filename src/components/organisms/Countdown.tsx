import { useIsFocused } from '@react-navigation/native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Timer from 'lucide-react-native/icons/timer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import type { RunningMock } from '../../domain/mockExam/mockAttempt';
import { getRemainingSec, getTimerLevel, type TimerLevel } from '../../domain/mockExam/mockClock';
import { useMockTicks } from '../../hooks/useMockTicks';
import { useServices } from '../../hooks/useServices';
import { formatDuration, splitDuration } from '../../i18n/formatDuration';
import { type ColorName, radii, spacing, useTheme } from '../../theme';
import { AppText } from '../atoms/AppText';
import { Icon, type LucideIcon } from '../atoms/Icon';

interface PillAppearance {
  icon: LucideIcon;
  background: ColorName;
  content: ColorName;
}

const APPEARANCES: Record<TimerLevel, PillAppearance> = {
  normal: { icon: Timer, background: 'navyTrack', content: 'onNavy' },
  warning: { icon: AlarmClock, background: 'warningFill', content: 'onAccent' },
  critical: { icon: TriangleAlert, background: 'danger', content: 'onDanger' },
};

/** The time left in `mock`. It holds its own state, so a tick re-renders nothing else. */
export function Countdown({ mock }: { mock: RunningMock }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { clock } = useServices();
  const [remainingSec, setRemainingSec] = useState(() => getRemainingSec(mock, clock.now()));
  const level = getTimerLevel(remainingSec);
  const formatLabel = (totalSec: number): string => t('mock.timeLeft', splitDuration(totalSec));

  useMockTicks(useIsFocused() ? mock : null, now => {
    // A clock that was set back gives a larger value until the rollback has been saved.
    const nextSec = Math.min(remainingSec, getRemainingSec(mock, now));
    if (getTimerLevel(nextSec) !== level) {
      AccessibilityInfo.announceForAccessibility(formatLabel(nextSec));
    }
    setRemainingSec(nextSec);
  });

  const { icon, background, content } = APPEARANCES[level];
  return (
    <View
      accessible
      role="timer"
      aria-label={formatLabel(remainingSec)}
      style={[styles.pill, { backgroundColor: colors[background] }]}
    >
      <Icon icon={icon} size={18} color={content} />
      <AppText variant="label" font="tabular" color={content}>
        {formatDuration(remainingSec)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
  },
});
