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

function getHintKey(
  answer: StudyAnswer,
): 'ratingPrompt' | 'scheduleUnchanged' | 'repeatsInSession' | 'addedToReview' {
  if (answer.log.correct) {
    return isRatable(answer) ? 'ratingPrompt' : 'scheduleUnchanged';
  }
  return answer.log.source === 'review' ? 'repeatsInSession' : 'addedToReview';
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
  // At a large font scale the hint and the explanation button are hidden.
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
          <Icon icon={icon} size={28} color={color} />
          <View style={styles.texts}>
            <AppText role="heading" variant="stem" color={color}>
              {title}
            </AppText>
            {!isLargeText && (
              <AppText variant="caption" color={color}>
                {t(`study.${getHintKey(answer)}`)}
              </AppText>
            )}
          </View>
          {!isLargeText && (
            <Button
              variant="surface"
              compact
              icon={ArrowDown}
              label={t('study.explanation')}
              onPress={onShowExplanation}
            />
          )}
        </View>
        {isRatable(answer) ? (
          <RatingButtons answer={answer} />
        ) : (
          <Button
            testID="next-question"
            label={t('study.next')}
            onPress={() => dispatch(advanceSession())}
          />
        )}
      </ScreenFooter>
    </Reveal>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
});
