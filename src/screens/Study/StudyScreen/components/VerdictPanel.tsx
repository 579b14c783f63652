import ArrowDown from 'lucide-react-native/icons/arrow-down';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/atoms/AppText';
import { Button } from '../../../../components/atoms/Button';
import { Icon } from '../../../../components/atoms/Icon';
import { Reveal } from '../../../../components/atoms/Reveal';
import { ScreenFooter } from '../../../../components/templates/ScreenFooter';
import type { ReviewLog } from '../../../../domain/progress/reviewLog';
import { isRatable, type StudyAnswer } from '../../../../domain/study/answer';
import { useAnnouncement } from '../../../../hooks/useAnnouncement';
import { useAppDispatch } from '../../../../hooks/useAppStore';
import { useIsLargeText } from '../../../../hooks/useIsLargeText';
import { advanceSession } from '../../../../store/studyThunks';
import { spacing } from '../../../../theme';
import { RatingButtons } from './RatingButtons';

const VERDICTS = {
  correct: { icon: CircleCheck, color: 'success', background: 'successTint' },
  wrong: { icon: CircleX, color: 'danger', background: 'dangerTint' },
  skipped: { icon: Lightbulb, color: 'warning', background: 'warningTint' },
} as const;

function getVerdict({ correct, chosenIndex }: ReviewLog): keyof typeof VERDICTS {
  if (correct) {
    return 'correct';
  }
  return chosenIndex === null ? 'skipped' : 'wrong';
}

function getHint(
  answer: StudyAnswer,
): 'ratingPrompt' | 'scheduleUnchanged' | 'repeatsInSession' | 'repeatsToday' {
  if (answer.log.correct) {
    return isRatable(answer) ? 'ratingPrompt' : 'scheduleUnchanged';
  }
  return answer.log.source === 'review' ? 'repeatsInSession' : 'repeatsToday';
}

interface VerdictPanelProps {
  answer: StudyAnswer;
  correctLetter: string;
  onShowExplanation: () => void;
}

export function VerdictPanel({
  answer,
  correctLetter,
  onShowExplanation,
}: VerdictPanelProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  // With large text the panel keeps to the essentials, to leave room for the question.
  const isLargeText = useIsLargeText();
  const verdict = getVerdict(answer.log);
  const { icon, color, background } = VERDICTS[verdict];
  const title = t(`study.verdicts.${verdict}`);
  const announcement = answer.log.correct
    ? title
    : `${title}\n${t('study.answerIs', { letter: correctLetter })}`;

  useAnnouncement(announcement);

  return (
    <Reveal>
      <ScreenFooter background={background}>
        <View style={styles.heading}>
          <View style={styles.verdict}>
            <Icon icon={icon} size={24} color={color} />
            <AppText role="heading" variant="stem" color={color} style={styles.title}>
              {title}
            </AppText>
          </View>
          {!isLargeText && (
            <AppText variant="caption" color={color}>
              {t(`study.${getHint(answer)}`)}
            </AppText>
          )}
        </View>
        {isRatable(answer) ? (
          <RatingButtons answer={answer} />
        ) : (
          <View style={styles.buttons}>
            {!isLargeText && (
              <Button
                variant="surface"
                icon={ArrowDown}
                label={t('study.explanation')}
                onPress={onShowExplanation}
              />
            )}
            <Button
              testID="next-question"
              label={t('study.next')}
              onPress={() => dispatch(advanceSession())}
              style={styles.nextButton}
            />
          </View>
        )}
      </ScreenFooter>
    </Reveal>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingBottom: spacing.xs,
  },
  verdict: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flexShrink: 1 },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  nextButton: { flex: 1 },
});
