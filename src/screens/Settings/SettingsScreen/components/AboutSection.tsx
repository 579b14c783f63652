import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../../components/atoms/AppText';
import { MenuGroup } from '../../../../components/molecules/MenuGroup';
import { LinkRow } from '../../../../components/molecules/MenuRow';
import { useServices } from '../../../../hooks/useServices';

export function AboutSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { deviceInfo } = useServices();
  return (
    <>
      <MenuGroup title={t('settings.about.title')}>
        <LinkRow
          icon={Info}
          title={t('settings.officialInfo.title')}
          onPress={() => navigation.navigate('Notice', { noticeId: 'officialInfo' })}
        />
        <LinkRow
          icon={ShieldCheck}
          title={t('settings.privacy.title')}
          onPress={() => navigation.navigate('Notice', { noticeId: 'privacy' })}
        />
        <LinkRow
          icon={ScrollText}
          title={t('settings.licenses.title')}
          onPress={() => navigation.navigate('Licenses')}
        />
      </MenuGroup>
      <View>
        <AppText variant="label" font="figures" centered>
          {t('common.appName')}
        </AppText>
        <AppText variant="caption" color="secondaryText" centered>
          {t('settings.about.subtitle')}
        </AppText>
        <AppText variant="caption" color="secondaryText" centered>
          {t('settings.about.version', { version: deviceInfo.getAppVersion() })}
        </AppText>
      </View>
    </>
  );
}
