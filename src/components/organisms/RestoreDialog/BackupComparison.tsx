import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { questionBank } from '../../../content';
import type { Progress } from '../../../domain/progress/progress';
import { getProgressTotals } from '../../../domain/progress/progressTotals';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { selectIsReady, selectProgress } from '../../../store/selectors';
import { createThemedStyles, radii, spacing } from '../../../theme';
import { AppText } from '../../atoms/AppText';
import { Callout } from '../../molecules/Callout';

const TOTAL_NAMES = ['answerCount', 'mockCount', 'bookmarkCount', 'bestStreak'] as const;

/** What the backup holds beside what it replaces. After a failed load the latter is unknown. */
export function BackupComparison({ backupProgress }: { backupProgress: Progress }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const labelStyle = [styles.label, useIsLargeText() && styles.fullWidth];
  const progress = useAppSelector(state => (selectIsReady(state) ? selectProgress(state) : null));
  const current = progress && getProgressTotals(progress, questionBank);
  const backup = getProgressTotals(backupProgress, questionBank);
  const lostAnswerCount = current === null ? 0 : current.answerCount - backup.answerCount;
  return (
    <>
      <View style={styles.table}>
        <View aria-hidden style={styles.row}>
          <View style={labelStyle} />
          {current && (
            <AppText variant="caption" color="secondaryText" style={styles.value}>
              {t('backup.comparison.current')}
            </AppText>
          )}
          <AppText variant="caption" weight="bold" style={styles.value}>
            {t('backup.comparison.backup')}
          </AppText>
        </View>
        {TOTAL_NAMES.map(name => (
          <View
            key={name}
            accessible
            role="group"
            aria-label={t(`backup.comparison.${current ? 'comparedRow' : 'backupRow'}`, {
              label: t(`backup.comparison.totals.${name}`),
              current: current?.[name],
              backup: backup[name],
            })}
            style={styles.row}
          >
            <AppText variant="note" style={labelStyle}>
              {t(`backup.comparison.totals.${name}`)}
            </AppText>
            {current && (
              <AppText font="figures" color="secondaryText" style={styles.value}>
                {current[name]}
              </AppText>
            )}
            <AppText font="figures" weight="bold" style={styles.value}>
              {backup[name]}
            </AppText>
          </View>
        ))}
      </View>
      {current === null && <Callout tone="warning" message={t('backup.comparison.unknownLoss')} />}
      {lostAnswerCount > 0 && (
        <Callout
          tone="warning"
          message={t('backup.comparison.fewerAnswers', { count: lostAnswerCount })}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  table: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.sm,
    backgroundColor: colors.tint,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  label: { width: '42%' },
  fullWidth: { width: '100%' },
  value: { flex: 1, textAlign: 'right' },
}));
