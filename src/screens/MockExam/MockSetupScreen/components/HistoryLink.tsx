import ChartLine from 'lucide-react-native/icons/chart-line';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/atoms/AppText';
import { TouchableCard } from '../../../../components/atoms/Card';
import { Icon } from '../../../../components/atoms/Icon';
import { IconBadge } from '../../../../components/atoms/IconBadge';
import { useAppSelector } from '../../../../hooks/useAppStore';
import { selectMockHistory } from '../../../../store/mockSelectors';
import { spacing } from '../../../../theme';

export function HistoryLink({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const history = useAppSelector(selectMockHistory);
  const title = t('mock.history.title');
  const detail =
    history[0] === undefined
      ? t('mock.setup.noAttempts')
      : t('mock.setup.attempts', { count: history.length, percent: history[0].percent });
  return (
    <TouchableCard aria-label={`${title}, ${detail}`} onPress={onPress} style={styles.link}>
      <IconBadge icon={ChartLine} />
      <View style={styles.linkTexts}>
        <AppText variant="label">{title}</AppText>
        <AppText variant="caption" color="secondaryText">
          {detail}
        </AppText>
      </View>
      <Icon icon={ChevronRight} color="secondaryText" />
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  linkTexts: { flex: 1 },
});
