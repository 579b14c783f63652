import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/atoms/AppText';
import { Card } from '../../../components/atoms/Card';
import { IconBadge } from '../../../components/atoms/IconBadge';
import { ScreenHeader } from '../../../components/molecules/ScreenHeader';
import { StackScreen } from '../../../components/templates/StackScreen';
import { PASS_LINE_PERCENT } from '../../../domain/mockExam/mockAttempt';
import type { RootScreenProps } from '../../../navigation/types';
import { spacing } from '../../../theme';
import { NOTICE_SECTIONS } from './notices';
import { OfficialSiteButton } from './OfficialSiteButton';

export function NoticeScreen({ route }: RootScreenProps<'Notice'>): ReactElement {
  const { t } = useTranslation();
  const { noticeId } = route.params;
  return (
    <StackScreen
      header={<ScreenHeader title={t(`settings.${noticeId}.title`)} />}
      footer={noticeId === 'officialInfo' ? <OfficialSiteButton /> : undefined}
    >
      {NOTICE_SECTIONS[noticeId].map(({ icon, textKey }) => (
        <Card key={textKey}>
          <View style={styles.header}>
            <IconBadge icon={icon} size={40} />
            <AppText role="heading" variant="label" style={styles.title}>
              {t(`${textKey}.title`)}
            </AppText>
          </View>
          <AppText color="secondaryText">
            {t(`${textKey}.body`, { passLine: PASS_LINE_PERCENT })}
          </AppText>
        </Card>
      ))}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
