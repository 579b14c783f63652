import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../../components/atoms/AppText';
import { useFocusedSelector } from '../../../../hooks/useFocusedSelector';
import { useFormatDate } from '../../../../i18n';
import { selectNow } from '../../../../store/selectors';

function getDayPeriod(now: number): 'morning' | 'afternoon' | 'evening' {
  const hour = new Date(now).getHours();
  if (hour < 4 || hour >= 18) {
    return 'evening';
  }
  return hour < 12 ? 'morning' : 'afternoon';
}

export function HomeHeader(): ReactElement {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const now = useFocusedSelector(selectNow);
  return (
    <View>
      <AppText variant="caption" color="secondaryText">
        {formatDate(now, 'weekdayAndDate')}
      </AppText>
      <AppText role="heading" variant="title">
        {t(`home.greetings.${getDayPeriod(now)}`)}
      </AppText>
    </View>
  );
}
