import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Swipeable } from 'react-native-gesture-handler';

import { AppText } from '../../../../components/atoms/AppText';
import { Card } from '../../../../components/atoms/Card';
import { Icon } from '../../../../components/atoms/Icon';
import { IconButton } from '../../../../components/atoms/IconButton';
import { Touchable } from '../../../../components/atoms/Touchable';
import { useIsLargeText } from '../../../../hooks/useIsLargeText';
import { useFormatDate } from '../../../../i18n';
import { formatPercent } from '../../../../i18n/formatPercent';
import type { MockHistoryEntry } from '../../../../store/mockSelectors';
import { createThemedStyles, radii, spacing } from '../../../../theme';

/** Wider than any screen, which leaves a swipe to the right to the iOS back gesture. */
const RIGHT_SWIPE_OFFSET = 10_000;

interface AttemptRowProps {
  entry: MockHistoryEntry;
  /** Called by a swipe to the left and by the delete button. */
  onDelete: (entry: MockHistoryEntry) => void;
}

/** Memoized, so that opening the delete dialog re-renders no row. */
export const AttemptRow = memo(({ entry, onDelete }: AttemptRowProps): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const date = useFormatDate()(entry.submittedAt, 'dateAndTime');
  const verdict = t(entry.isPassed ? 'mock.passed' : 'mock.notPassed');
  // The row moves with the pointer, so the end of a swipe can also arrive as a press.
  const isSwiping = useRef(false);

  const handlePress = (): void => {
    if (!isSwiping.current) {
      navigation.navigate('MockResult', { attemptId: entry.id });
    }
  };

  const renderDeletePanel = (): ReactElement => (
    <View style={styles.deletePanel}>
      <Icon icon={Trash} size={24} color="onDanger" />
    </View>
  );

  return (
    <Swipeable
      overshootRight={false}
      dragOffsetFromLeftEdge={RIGHT_SWIPE_OFFSET}
      renderRightActions={renderDeletePanel}
      onSwipeableOpenStartDrag={() => {
        isSwiping.current = true;
      }}
      onSwipeableClose={() => {
        isSwiping.current = false;
      }}
      onSwipeableOpen={(_direction, swipeable) => {
        swipeable.close();
        onDelete(entry);
      }}
      containerStyle={styles.container}
    >
      <Card style={styles.card}>
        <Touchable
          aria-label={`${date}, ${t('mock.scoreSummary', { ...entry })}, ${verdict}`}
          onPress={handlePress}
          style={[styles.link, isLargeText && styles.stackedLink]}
        >
          <View style={[styles.score, entry.isPassed && styles.passedScore]}>
            <AppText variant="stem" font="figures" color={entry.isPassed ? 'onAccent' : 'text'}>
              {formatPercent(entry.percent)}
            </AppText>
          </View>
          <View style={styles.texts}>
            <AppText variant="note" weight="bold">
              {date}
            </AppText>
            <AppText variant="caption" color="secondaryText">
              {t('mock.history.attemptDetail', { ...entry, verdict })}
            </AppText>
          </View>
        </Touchable>
        <IconButton
          icon={Trash}
          color="secondaryText"
          aria-label={t('mock.history.deleteLabel', { date })}
          onPress={() => onDelete(entry)}
        />
      </Card>
    </Swipeable>
  );
});

const useStyles = createThemedStyles(colors => ({
  container: { marginBottom: spacing.sm, borderRadius: radii.md },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    padding: 0,
    paddingRight: spacing.xs,
  },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: 0,
  },
  stackedLink: { flexDirection: 'column', alignItems: 'flex-start', gap: spacing.xs },
  score: {
    minWidth: 62,
    alignItems: 'center',
    padding: spacing.sm,
    borderRadius: radii.sm,
    backgroundColor: colors.tint,
  },
  passedScore: { backgroundColor: colors.accent },
  texts: { flexShrink: 1, maxWidth: '100%' },
  deletePanel: {
    width: 88,
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.danger,
  },
}));
