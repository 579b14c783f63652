import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../../components/atoms/Button';
import { EmptyState } from '../../../../components/molecules/EmptyState';
import { MenuGroup } from '../../../../components/molecules/MenuGroup';
import { LinkRow } from '../../../../components/molecules/MenuRow';
import { ResetDialog } from '../../../../components/organisms/ResetDialog';
import { RestoreDialog } from '../../../../components/organisms/RestoreDialog';
import { StackScreen } from '../../../../components/templates/StackScreen';
import { useAppDispatch } from '../../../../hooks/useAppStore';
import { useRestoreFlow } from '../../../../hooks/useRestoreFlow';
import type { StoredDataProblem } from '../../../../persistence/storedValue';
import { continueWithDefaultSettings, loadData } from '../../../../store/dataThunks';

interface FailedLoadPageProps {
  problem: StoredDataProblem;
  isProgressIntact: boolean;
}

/** The progress or the settings did not load, so the app cannot start. */
export function FailedLoadPage({ problem, isProgressIntact }: FailedLoadPageProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const restoreFlow = useRestoreFlow();
  const [isResetOpen, setIsResetOpen] = useState(false);
  return (
    <>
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
        {!isProgressIntact && (
          <MenuGroup title={t('recovery.load.fallbackTitle')}>
            <LinkRow
              icon={ArchiveRestore}
              title={t('backup.restore.title')}
              onPress={restoreFlow.pickBackup}
            />
            <LinkRow
              icon={Trash2}
              isDestructive
              title={t('settings.reset.title')}
              onPress={() => setIsResetOpen(true)}
            />
          </MenuGroup>
        )}
      </StackScreen>
      <RestoreDialog flow={restoreFlow} />
      {isResetOpen && <ResetDialog onClose={() => setIsResetOpen(false)} />}
    </>
  );
}
