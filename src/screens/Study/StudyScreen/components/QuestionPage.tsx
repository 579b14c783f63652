import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '../../../../components/atoms/Button';
import { Deferred } from '../../../../components/atoms/Deferred';
import { Tag } from '../../../../components/atoms/Tag';
import { BookmarkButton } from '../../../../components/organisms/BookmarkButton';
import { QuestionView } from '../../../../components/organisms/QuestionView';
import { getChoiceLetter } from '../../../../components/organisms/QuestionView/choiceLetter';
import { pageStyles } from '../../../../components/templates/pageStyles';
import { ScreenFrame } from '../../../../components/templates/ScreenFrame';
import { questionBank } from '../../../../content';
import { getCard } from '../../../../domain/progress/progress';
import type { CardState } from '../../../../domain/scheduling/card';
import {
  canUndo,
  getCurrentAnswer,
  type SessionItem,
  type StudySession,
} from '../../../../domain/study/session';
import { useAppDispatch, useAppSelector } from '../../../../hooks/useAppStore';
import { useBottomGap } from '../../../../hooks/useBottomInsets';
import { useLocalize } from '../../../../i18n';
import { selectProgress } from '../../../../store/selectors';
import { submitAnswer } from '../../../../store/studyThunks';
import { spacing } from '../../../../theme';
import { useScrollIntoView } from '../hooks/useScrollIntoView';
import { SessionHeader } from './SessionHeader';
import { SessionProgress } from './SessionProgress';
import { UndoButton } from './UndoButton';
import { VerdictPanel } from './VerdictPanel';

const CARD_TAGS = {
  new: 'new',
  learning: 'review',
  review: 'review',
  relearning: 'retry',
} as const satisfies Record<CardState, string>;

interface QuestionPageProps {
  session: StudySession;
  item: SessionItem;
}

function QuestionBody({ session, item }: QuestionPageProps): ReactElement {
  const { t } = useTranslation();
  const localize = useLocalize();
  const dispatch = useAppDispatch();
  const paddingBottom = useBottomGap();
  const question = questionBank.getQuestion(item.questionId);
  const cardState = useAppSelector(state => getCard(selectProgress(state), question.id).state);
  const answer = getCurrentAnswer(session);
  const isRevealed = answer !== undefined;
  const correctChoiceRef = useRef<View>(null);
  const explanationRef = useRef<View>(null);
  const { scrollProps, contentRef, scrollIntoView } = useScrollIntoView(
    isRevealed ? correctChoiceRef : null,
  );
  // The topic would hint at the answer, so it appears only afterwards.
  const tagLabel = isRevealed
    ? localize(questionBank.getTopic(question.topicId).name)
    : t(`study.cardTags.${CARD_TAGS[cardState]}`);

  return (
    <>
      <ScrollView {...scrollProps}>
        <View
          ref={contentRef}
          collapsable={false}
          style={[pageStyles.content, styles.content, !isRevealed && { paddingBottom }]}
        >
          <View style={styles.toolbar}>
            <Tag label={tagLabel} />
            <View style={styles.tools}>
              {canUndo(session) && <UndoButton />}
              <BookmarkButton questionId={question.id} />
            </View>
          </View>
          <QuestionView
            question={question}
            choiceOrder={item.choiceOrder}
            chosenIndex={answer?.log.chosenIndex ?? null}
            isRevealed={isRevealed}
            onChoose={choiceIndex => dispatch(submitAnswer(choiceIndex))}
            correctChoiceRef={correctChoiceRef}
            explanationRef={explanationRef}
          />
          {!isRevealed && (
            <Button
              variant="text"
              label={t('study.doNotKnow')}
              onPress={() => dispatch(submitAnswer(null))}
            />
          )}
        </View>
      </ScrollView>
      {isRevealed && (
        <Deferred>
          <VerdictPanel
            answer={answer}
            onShowExplanation={() => scrollIntoView(explanationRef)}
            correctLetter={getChoiceLetter(item.choiceOrder.indexOf(question.correctIndex))}
          />
        </Deferred>
      )}
    </>
  );
}

export function QuestionPage({ session, item }: QuestionPageProps): ReactElement {
  return (
    <ScreenFrame>
      <SessionHeader>
        <SessionProgress session={session} />
      </SessionHeader>
      {/* A new key gives each question a fresh scroll view, which starts at the top. */}
      <QuestionBody
        key={`${session.currentIndex}/${item.questionId}`}
        session={session}
        item={item}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs, paddingTop: 0 },
  toolbar: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  tools: { flexDirection: 'row', marginRight: -spacing.md },
});
