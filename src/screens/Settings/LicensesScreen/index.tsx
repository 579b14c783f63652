import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/atoms/AppText';
import { MenuGroup } from '../../../components/molecules/MenuGroup';
import { LinkRow } from '../../../components/molecules/MenuRow';
import { ScreenHeader } from '../../../components/molecules/ScreenHeader';
import { BottomSheet } from '../../../components/organisms/BottomSheet';
import { StackScreen } from '../../../components/templates/StackScreen';
import type { LicenseNotice } from './licenseNotice';
// Metro defers a named import to its first use, so the file is not evaluated at launch.
import { fonts, libraries } from './licenseNotices.json';

interface NoticeGroupProps {
  title: string;
  notices: LicenseNotice[];
  onOpen: (notice: LicenseNotice) => void;
}

const NoticeGroup = memo(({ title, notices, onOpen }: NoticeGroupProps): ReactElement => (
  <MenuGroup title={title}>
    {notices.map((notice, index) => (
      <LinkRow
        key={index}
        title={notice.name}
        detail={notice.license}
        onPress={() => onOpen(notice)}
      />
    ))}
  </MenuGroup>
));

export function LicensesScreen(): ReactElement {
  const { t } = useTranslation();
  const [openNotice, setOpenNotice] = useState<LicenseNotice | null>(null);
  return (
    <>
      <StackScreen header={<ScreenHeader title={t('settings.licenses.title')} />}>
        <AppText variant="note" color="secondaryText">
          {t('settings.licenses.introduction')}
        </AppText>
        <NoticeGroup title={t('settings.licenses.fonts')} notices={fonts} onOpen={setOpenNotice} />
        <NoticeGroup
          title={t('settings.licenses.libraries')}
          notices={libraries}
          onOpen={setOpenNotice}
        />
      </StackScreen>
      {openNotice && (
        <BottomSheet title={openNotice.name} onDismiss={() => setOpenNotice(null)}>
          <AppText variant="note" font="figures" selectable>
            {openNotice.text ?? t('settings.licenses.noText', { license: openNotice.license })}
          </AppText>
        </BottomSheet>
      )}
    </>
  );
}
