import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../../components/atoms/AppText';
import { Touchable } from '../../../../components/atoms/Touchable';
import type { CorrectRating } from '../../../../domain/scheduling/fsrs';
import { previewRatings } from '../../../../domain/scheduling/scheduler';
import type { StudyAnswer } from '../../../../domain/study/answer';
import { useAppDispatch } from '../../../../hooks/useAppStore';
import { useIsLargeText } from '../../../../hooks/useIsLargeText';
import { rateCurrentAnswer } from '../../../../store/studyThunks';
import { createThemedStyles, radii, spacing } from '../../../../theme';

const RATINGS: CorrectRating[] = ['hard', 'good', 'easy'];

export function RatingButtons({ answer }: { answer: StudyAnswer }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const dispatch = useAppDispatch();
  const outcomes = previewRatings(
    answer.cardBefore,
    answer.log.answeredAt,
    answer.desiredRetention,
  );
  return (
    <View style={styles.row}>
      {RATINGS.map(rating => {
        const name = t(`study.ratings.${rating}`);
        const interval = t('study.interval', { count: outcomes[rating].intervalDays });
        const isDefault = rating === 'good';
        const color = isDefault ? 'onAction' : 'text';
        return (
          <Touchable
            key={rating}
            testID={`rate-${rating}`}
            aria-label={t('study.ratingLabel', { rating: name, interval })}
            onPress={() => dispatch(rateCurrentAnswer(rating))}
            style={[styles.button, isDefault && styles.defaultButton]}
          >
            <AppText variant={isLargeText ? 'note' : 'label'} weight="bold" color={color} centered>
              {name}
            </AppText>
            <AppText variant="caption" color={color} centered>
              {interval}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: {
    flex: 1,
    minHeight: 58,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  defaultButton: { borderColor: colors.action, backgroundColor: colors.action },
}));
