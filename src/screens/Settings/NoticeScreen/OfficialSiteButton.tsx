import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Button } from '../../../components/atoms/Button';
import { useShowToast } from '../../../components/organisms/Toast';
import { useAppDispatch } from '../../../hooks/useAppStore';
import { reportError } from '../../../store/errorThunks';

const OFFICIAL_SITE_URL = 'https://www.datascientist.or.jp/';

export function OfficialSiteButton(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const openSite = (): Promise<void> =>
    Linking.openURL(OFFICIAL_SITE_URL).catch((error: unknown) => {
      showToast({ message: t('settings.officialInfo.openSiteFailed', { url: OFFICIAL_SITE_URL }) });
      dispatch(reportError('openOfficialSite', error));
    });
  return (
    <Button icon={ExternalLink} label={t('settings.officialInfo.openSite')} onPress={openSite} />
  );
}
