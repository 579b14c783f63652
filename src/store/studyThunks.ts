import { questionBank } from '../content';
import {
  createDailyChallenge,
  type DailyChallenge,
  getUnansweredIds,
} from '../domain/dailyChallenge/dailyChallenge';
import { getCard } from '../domain/progress/progress';
import type { RandomSource } from '../domain/random';
import type { CorrectRating } from '../domain/scheduling/fsrs';
import { createAnswer, isRatable, rateAnswer } from '../domain/study/answer';
import { createChoiceOrder } from '../domain/study/choiceOrder';
import { getTopicDrillIds, getWeakDrillIds } from '../domain/study/drillQueue';
import {
  getCurrentAnswer,
  getCurrentItem,
  getStudySource,
  type SessionItem,
  type StudyRequest,
} from '../domain/study/session';
import { selectCurrentChallenge } from './challengeSelectors';
import { clockTicked } from './clockSlice';
import { answerRated, answerSubmitted } from './events';
import { dailyChallengeCreated } from './historySlice';
import type { AppThunk } from './rootReducer';
import {
  selectNow,
  selectProgress,
  selectReviewQueue,
  selectSession,
  selectSettings,
} from './selectors';
import { sessionAdvanced, sessionStarted } from './sessionSlice';

interface SessionQueue {
  questionIds: string[];
  priorAnswerCount?: number;
}

function createSessionItem(questionId: string, random: RandomSource): SessionItem {
  return {
    questionId,
    choiceOrder: createChoiceOrder(questionBank.getQuestion(questionId), random),
  };
}

/** Draws and stores today's challenge the first time that it is opened. */
function openDailyChallenge(): AppThunk<DailyChallenge> {
  return (dispatch, getState, { services }) => {
    const state = getState();
    const storedChallenge = selectCurrentChallenge(state);
    if (storedChallenge !== null) {
      return storedChallenge;
    }
    const challenge = createDailyChallenge(
      selectProgress(state),
      questionBank,
      selectNow(state),
      services.random,
    );
    dispatch(dailyChallengeCreated(challenge));
    return challenge;
  };
}

function createSessionQueue(request: StudyRequest): AppThunk<SessionQueue> {
  return (dispatch, getState) => {
    const progress = selectProgress(getState());
    switch (request.kind) {
      case 'review': {
        const { dueIds, newIds } = selectReviewQueue(getState());
        return { questionIds: [...dueIds, ...newIds] };
      }
      case 'daily': {
        const challenge = dispatch(openDailyChallenge());
        return {
          questionIds: getUnansweredIds(challenge),
          priorAnswerCount: challenge.answeredIds.length,
        };
      }
      case 'topic':
        return { questionIds: getTopicDrillIds(progress, questionBank, request.topicId) };
      case 'weakTopics':
        return { questionIds: getWeakDrillIds(progress, questionBank) };
      case 'questions':
        return { questionIds: request.questionIds.filter(questionBank.hasQuestion) };
    }
  };
}

export function startSession(request: StudyRequest): AppThunk {
  return (dispatch, _getState, { services }) => {
    const now = services.clock.now();
    dispatch(clockTicked({ now }));
    const { questionIds, priorAnswerCount = 0 } = dispatch(createSessionQueue(request));
    dispatch(
      sessionStarted({
        source: getStudySource(request),
        items: questionIds.map(id => createSessionItem(id, services.random)),
        priorAnswerCount,
        shownAt: now,
      }),
    );
  };
}

/** `chosenIndex` is null for "I don't know". A second answer to one question is ignored. */
export function submitAnswer(chosenIndex: number | null): AppThunk {
  return (dispatch, getState, { services }) => {
    const state = getState();
    const session = selectSession(state);
    const item = getCurrentItem(session);
    if (item === undefined || getCurrentAnswer(session) !== undefined) {
      return;
    }
    const { questionId } = item;
    const answeredAt = services.clock.now();
    const card = getCard(selectProgress(state), questionId);
    const answer = createAnswer(questionBank.getQuestion(questionId), card, {
      logId: services.ids.createUuid(),
      source: session.source,
      chosenIndex,
      answeredAt,
      elapsedMs: answeredAt - session.shownAt,
      desiredRetention: selectSettings(state).desiredRetention,
    });
    const isRetried = session.source === 'review' && !answer.log.correct;
    const retryItem = isRetried ? createSessionItem(questionId, services.random) : null;
    dispatch(answerSubmitted({ answer, retryItem }));
  };
}

export function advanceSession(): AppThunk {
  return (dispatch, _getState, { services }) => {
    dispatch(sessionAdvanced({ now: services.clock.now() }));
  };
}

export function rateCurrentAnswer(rating: CorrectRating): AppThunk {
  return (dispatch, getState) => {
    const answer = getCurrentAnswer(selectSession(getState()));
    if (answer !== undefined && isRatable(answer)) {
      dispatch(answerRated({ ratedAnswer: rateAnswer(answer, rating) }));
      dispatch(advanceSession());
    }
  };
}
