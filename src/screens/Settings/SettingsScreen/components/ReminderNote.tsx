import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../../components/atoms/Button';
import { Callout } from '../../../../components/molecules/Callout';
import { RowFooter } from '../../../../components/molecules/MenuRow';
import { useShowToast } from '../../../../components/organisms/Toast';
import { useAppDispatch, useAppSelector } from '../../../../hooks/useAppStore';
import { useServices } from '../../../../hooks/useServices';
import { reportError } from '../../../../store/errorThunks';
import { selectReminderProblem } from '../../../../store/reminderSlice';
import { syncReminders } from '../../../../store/reminderThunks';

/** Says why reminders will not arrive, with the action that fixes it. */
export function ReminderNote(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const { reminders } = useServices();
  const problem = useAppSelector(selectReminderProblem);
  if (problem === null) {
    return null;
  }

  const openSystemSettings = (): Promise<void> =>
    reminders.openSystemSettings().catch((error: unknown) => {
      showToast({ message: t('settings.reminder.openSettingsFailed') });
      dispatch(reportError('openSystemSettings', error));
    });

  return (
    <RowFooter>
      <Callout tone="warning" message={t(`settings.reminder.${problem}`)}>
        {problem === 'permissionDenied' ? (
          <Button
            compact
            label={t('settings.reminder.openSettings')}
            onPress={openSystemSettings}
          />
        ) : (
          <Button compact label={t('common.retry')} onPress={() => dispatch(syncReminders())} />
        )}
      </Callout>
    </RowFooter>
  );
}
