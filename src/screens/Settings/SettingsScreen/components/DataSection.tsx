import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuGroup } from '../../../../components/molecules/MenuGroup';
import { LinkRow } from '../../../../components/molecules/MenuRow';
import { ExportRow } from './ExportRow';
import { RestoreRow } from './RestoreRow';

export function DataSection({ onReset }: { onReset: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <MenuGroup title={t('backup.title')}>
      <ExportRow />
      <RestoreRow />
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
