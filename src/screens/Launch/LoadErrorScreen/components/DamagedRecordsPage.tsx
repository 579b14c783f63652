import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../../components/atoms/Button';
import { Callout } from '../../../../components/molecules/Callout';
import { EmptyState } from '../../../../components/molecules/EmptyState';
import { Dialog } from '../../../../components/organisms/Dialog';
import { RestoreDialog } from '../../../../components/organisms/RestoreDialog';
import { StackScreen } from '../../../../components/templates/StackScreen';
import { useAppDispatch, useAppSelector } from '../../../../hooks/useAppStore';
import { useRestoreFlow } from '../../../../hooks/useRestoreFlow';
import { reportError } from '../../../../store/errorThunks';
import { discardDamagedRecords, recheckDamagedRecords } from '../../../../store/integrityThunks';
import type { AppThunk } from '../../../../store/rootReducer';
import { selectDamagedRecords } from '../../../../store/selectors';
import { spacing } from '../../../../theme';
import { DamagedRecordList } from './DamagedRecordList';

/** The progress has loaded, but a log chunk, a mock attempt or the report queue is damaged. */
export function DamagedRecordsPage(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const records = useAppSelector(selectDamagedRecords);
  const restoreFlow = useRestoreFlow();
  const [phase, setPhase] = useState<'idle' | 'pending' | 'stillDamaged' | 'storageFailed'>('idle');
  const [isConfirming, setIsConfirming] = useState(false);
  if (records === null) {
    return null;
  }

  async function runRecovery(thunk: AppThunk<Promise<void>>): Promise<void> {
    setIsConfirming(false);
    setPhase('pending');
    try {
      await dispatch(thunk);
      // Shown only if damage remains; otherwise the navigator has removed this screen.
      setPhase('stillDamaged');
    } catch (error) {
      setPhase('storageFailed');
      dispatch(reportError('recoverRecords', error));
    }
  }

  const isPending = phase === 'pending';
  const hasDamagedArchive = records.logChunkIndexes.length + records.mockAttemptIds.length > 0;
  return (
    <>
      <StackScreen>
        <EmptyState
          icon={TriangleAlert}
          tone="warning"
          title={t('recovery.records.title')}
          message={t('recovery.records.message')}
        />
        <DamagedRecordList records={records} />
        <View style={styles.actions}>
          {phase !== 'idle' && !isPending && (
            <Callout tone="danger" message={t(`recovery.records.${phase}`)} />
          )}
          <Button
            variant="accent"
            label={t('common.retry')}
            disabled={isPending}
            onPress={() => runRecovery(recheckDamagedRecords())}
          />
          <Button
            variant="tinted"
            label={t('recovery.records.discard')}
            disabled={isPending}
            onPress={() => setIsConfirming(true)}
          />
          {hasDamagedArchive && (
            <Button
              variant="text"
              icon={ArchiveRestore}
              label={t('backup.restore.title')}
              disabled={isPending}
              onPress={restoreFlow.pickBackup}
            />
          )}
        </View>
      </StackScreen>
      {isConfirming && (
        <Dialog
          title={t('recovery.records.confirmTitle')}
          message={t('recovery.records.confirmMessage')}
          actions={[
            {
              label: t('recovery.records.confirm'),
              variant: 'danger',
              onPress: () => runRecovery(discardDamagedRecords()),
            },
            { label: t('common.cancel'), variant: 'text', onPress: () => setIsConfirming(false) },
          ]}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
      <RestoreDialog flow={restoreFlow} />
    </>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
});
