import uniqBy from 'lodash/uniqBy';

import type { ReviewLog } from '../progress/reviewLog';
import type { StudyAnswer, StudySource } from './answer';

/** What the learner asked to study. Every kind runs on the same study screen. */
export type StudyRequest =
  | { kind: 'review' }
  | { kind: 'daily' }
  | { kind: 'topic'; topicId: string }
  | { kind: 'weakTopics' }
  | { kind: 'questions'; questionIds: string[] };

export interface SessionItem {
  questionId: string;
  choiceOrder: number[];
}

/** `answers[i]` belongs to `items[i]`. */
export interface StudySession {
  source: StudySource;
  items: SessionItem[];
  answers: StudyAnswer[];
  currentIndex: number;
  /** Questions of a resumed daily challenge that were answered before this session. */
  priorAnswerCount: number;
  /** When the current question appeared. */
  shownAt: number;
}

export function getStudySource({ kind }: StudyRequest): StudySource {
  return kind === 'review' || kind === 'daily' ? kind : 'drill';
}

/** Undefined when the session is over. */
export function getCurrentItem(session: StudySession): SessionItem | undefined {
  return session.items[session.currentIndex];
}

/** Undefined until the current question is answered. */
export function getCurrentAnswer(session: StudySession): StudyAnswer | undefined {
  return session.answers[session.currentIndex];
}

/** Undo reaches one answer back, and only while no later answer depends on that card. */
export function canUndo(session: StudySession): boolean {
  return session.currentIndex > 0 && getCurrentAnswer(session) === undefined;
}

/** The session's logs. Those of a resumed daily challenge include its earlier answers. */
export function getSessionLogs(session: StudySession, recentLogs: ReviewLog[]): ReviewLog[] {
  const { answers, priorAnswerCount } = session;
  return priorAnswerCount === 0
    ? answers.map(({ log }) => log)
    : recentLogs.filter(log => log.source === 'daily').slice(-(priorAnswerCount + answers.length));
}

/** The first wrong answer to each missed question. */
export function getMissedLogs(logs: ReviewLog[]): ReviewLog[] {
  return uniqBy(
    logs.filter(log => !log.correct),
    log => log.questionId,
  );
}
