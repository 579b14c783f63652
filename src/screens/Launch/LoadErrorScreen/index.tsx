import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/atoms/Button';
import { EmptyState } from '../../../components/molecules/EmptyState';
import { StackScreen } from '../../../components/templates/StackScreen';
import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { continueWithDefaultSettings, loadData } from '../../../store/dataThunks';
import { selectLoadStatus } from '../../../store/selectors';

export function LoadErrorScreen(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectLoadStatus);
  if (status.phase !== 'failed') {
    return null;
  }
  const { problem, isProgressIntact } = status;
  return (
    <StackScreen>
      <EmptyState
        icon={TriangleAlert}
        tone="warning"
        title={t(isProgressIntact ? 'recovery.load.settingsTitle' : 'recovery.load.title')}
        message={t(`recovery.load.${isProgressIntact ? 'settingsDamaged' : problem}`)}
      >
        <Button variant="accent" label={t('common.retry')} onPress={() => dispatch(loadData())} />
        {isProgressIntact && (
          <Button
            variant="tinted"
            label={t('recovery.load.useDefaultSettings')}
            onPress={() => dispatch(continueWithDefaultSettings())}
          />
        )}
      </EmptyState>
    </StackScreen>
  );
}
