import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkRow } from '../../../../components/molecules/MenuRow';
import { RestoreDialog } from '../../../../components/organisms/RestoreDialog';
import { useRestoreFlow } from '../../../../hooks/useRestoreFlow';

/** Holds the flow's state, so that a progress step does not re-render the whole screen. */
export function RestoreRow(): ReactElement {
  const { t } = useTranslation();
  const restoreFlow = useRestoreFlow();
  return (
    <>
      <LinkRow
        icon={ArchiveRestore}
        title={t('backup.restore.title')}
        detail={t('backup.restore.detail')}
        onPress={restoreFlow.pickBackup}
      />
      <RestoreDialog flow={restoreFlow} />
    </>
  );
}
