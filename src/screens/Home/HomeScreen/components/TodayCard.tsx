import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../../components/atoms/AppText';
import { Button } from '../../../../components/atoms/Button';
import { useFocusedSelector } from '../../../../hooks/useFocusedSelector';
import { useStartStudy } from '../../../../hooks/useStartStudy';
import { selectReviewQueue } from '../../../../store/selectors';
import { createThemedStyles, radii, spacing } from '../../../../theme';

interface CountProps {
  count: number;
  label: string;
  testID: string;
}

function Count({ count, label, testID }: CountProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="group" aria-label={`${count} ${label}`} style={styles.count}>
      <AppText testID={testID} variant="display" font="figures" color="onNavy">
        {count}
      </AppText>
      <AppText color="onNavy">{label}</AppText>
    </View>
  );
}

export function TodayCard(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const startStudy = useStartStudy();
  const { dueIds, newIds } = useFocusedSelector(selectReviewQueue);
  return (
    <View style={styles.card}>
      <AppText role="heading" variant="note" color="onNavySecondary">
        {t('home.review.title')}
      </AppText>
      <View style={styles.counts}>
        <Count testID="due-count" count={dueIds.length} label={t('home.review.due')} />
        <Count testID="new-count" count={newIds.length} label={t('home.review.new')} />
      </View>
      <Button
        testID="start-review"
        variant="accent"
        icon={Play}
        label={t('home.review.start')}
        onPress={() => startStudy({ kind: 'review' })}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radii.lg,
    backgroundColor: colors.primary,
  },
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xl,
    paddingBottom: spacing.sm,
  },
  count: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
}));
