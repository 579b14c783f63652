import type { TFunction } from 'i18next';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PaceSettings, PaceWarning } from '../../domain/plan/pace';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectSettings } from '../../store/selectors';
import { preferencesChanged } from '../../store/settingsSlice';
import { PlanNotice } from '../molecules/PlanNotice';
import { useShowToast } from './Toast';

function formatFixResult({ fix, uncoveredCountAfterFix }: PaceWarning, t: TFunction): string {
  if (fix === null) {
    return t('plan.pace.noFix');
  }
  return uncoveredCountAfterFix === 0
    ? t('plan.pace.fullFix')
    : t('plan.pace.partialFix', { count: uncoveredCountAfterFix });
}

/** Names only the settings that `fix` changes. */
function formatFix(fix: PaceSettings, current: PaceSettings, t: TFunction): string {
  if (fix.dailyGoal === current.dailyGoal) {
    return t('plan.pace.raiseNewLimit', fix);
  }
  return fix.newPerDay === current.newPerDay
    ? t('plan.pace.raiseDailyGoal', fix)
    : t('plan.pace.raiseBoth', fix);
}

export function PaceNotice({ warning }: { warning: PaceWarning }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const { newPerDay, dailyGoal } = useAppSelector(selectSettings);
  const currentSettings = { newPerDay, dailyGoal };
  const { currentPace, uncoveredCount, fix } = warning;

  const applyFix = (settings: PaceSettings): void => {
    dispatch(preferencesChanged(settings));
    showToast({
      message: t('plan.pace.raised', settings),
      action: {
        label: t('common.undo'),
        onPress: () => dispatch(preferencesChanged(currentSettings)),
      },
    });
  };

  return (
    <PlanNotice
      icon={TriangleAlert}
      message={t('plan.pace.warning', { pace: currentPace, count: uncoveredCount })}
      detail={formatFixResult(warning, t)}
      action={
        fix === null
          ? undefined
          : { label: formatFix(fix, currentSettings, t), onPress: () => applyFix(fix) }
      }
    />
  );
}
