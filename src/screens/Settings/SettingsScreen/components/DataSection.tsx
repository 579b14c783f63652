import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuGroup } from '../../../../components/molecules/MenuGroup';
import { LinkRow } from '../../../../components/molecules/MenuRow';
import { ExportRow } from './ExportRow';

interface DataSectionProps {
  onRestore: () => void;
  onReset: () => void;
}

export function DataSection({ onRestore, onReset }: DataSectionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <MenuGroup title={t('backup.title')}>
      <ExportRow />
      <LinkRow
        icon={ArchiveRestore}
        title={t('backup.restore.title')}
        detail={t('backup.restore.detail')}
        onPress={onRestore}
      />
      <LinkRow
        icon={Trash2}
        isDestructive
        title={t('settings.reset.title')}
        detail={t('settings.reset.detail')}
        onPress={onReset}
      />
    </MenuGroup>
  );
}
