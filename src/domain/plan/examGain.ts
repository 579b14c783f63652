import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import type { QuestionBank } from '../questions/questionBank';
import { type Card, getElapsedDays, getMemoryState } from '../scheduling/card';
import { getNextMemoryState, type MemoryState } from '../scheduling/fsrs';
import { getCorrectProbability, getQuestionWeight, getRecallProbability } from './expectedScore';

interface Outcome {
  probability: number;
  memoryState: MemoryState;
}

/** Gains in expected exam-day score. "Later" is halfway to the exam. */
interface GainForecast {
  card: Card;
  gainToday: number;
  laterGainIfSkipped: number;
  laterGainsIfAnswered: { probability: number; gain: number }[];
}

/** A recalled answer counts as Good, a correct guess as Hard and a wrong answer as Again. */
function getOutcomes(memoryState: MemoryState | null, elapsedDays: number): Outcome[] {
  const recallProbability = getRecallProbability(memoryState, elapsedDays);
  const correctProbability = getCorrectProbability(recallProbability);
  return [
    {
      probability: recallProbability,
      memoryState: getNextMemoryState(memoryState, elapsedDays, 'good'),
    },
    {
      probability: correctProbability - recallProbability,
      memoryState: getNextMemoryState(memoryState, elapsedDays, 'hard'),
    },
    {
      probability: 1 - correctProbability,
      memoryState: getNextMemoryState(memoryState, elapsedDays, 'again'),
    },
  ];
}

/** Expected retrievability on the exam date after one answer, less that without it. */
export function getRecallGain(
  memoryState: MemoryState | null,
  elapsedDays: number,
  daysUntilExam: number,
): number {
  const recallAfterAnswer = sumBy(
    getOutcomes(memoryState, elapsedDays),
    outcome => outcome.probability * getRecallProbability(outcome.memoryState, daysUntilExam),
  );
  return recallAfterAnswer - getRecallProbability(memoryState, elapsedDays + daysUntilExam);
}

function forecastGains(
  card: Card,
  weight: number,
  now: number,
  daysUntilExam: number,
): GainForecast {
  const memoryState = getMemoryState(card);
  const elapsedDays = getElapsedDays(card, now);
  const delayDays = Math.ceil(daysUntilExam / 2);
  const daysLeftAfterDelay = daysUntilExam - delayDays;
  const getLaterGain = (laterState: MemoryState | null, laterElapsedDays: number): number =>
    daysLeftAfterDelay === 0
      ? 0
      : weight * getRecallGain(laterState, laterElapsedDays, daysLeftAfterDelay);
  return {
    card,
    gainToday: weight * getRecallGain(memoryState, elapsedDays, daysUntilExam),
    laterGainIfSkipped: getLaterGain(memoryState, elapsedDays + delayDays),
    laterGainsIfAnswered: getOutcomes(memoryState, elapsedDays).map(outcome => ({
      probability: outcome.probability,
      gain: getLaterGain(outcome.memoryState, delayDays),
    })),
  };
}

/** The lowest later gain that still gets one of the `answerBudget` answers before the exam. */
function getCutoffGain(forecasts: GainForecast[], answerBudget: number): number {
  const gains = sortBy(forecasts.map(forecast => forecast.laterGainIfSkipped));
  return gains[Math.max(0, gains.length - 1 - answerBudget)] ?? 0;
}

/**
 * Today's gain, plus the change that today's answer makes to the gain of a later one. A later
 * answer displaces another question, so it counts only by its excess over `cutoffGain`.
 */
function getNetGain(forecast: GainForecast, cutoffGain: number): number {
  const getExcess = (gain: number): number => Math.max(0, gain - cutoffGain);
  return (
    forecast.gainToday +
    sumBy(forecast.laterGainsIfAnswered, ({ probability, gain }) => probability * getExcess(gain)) -
    getExcess(forecast.laterGainIfSkipped)
  );
}

/** Orders `cards` by what an answer today adds to the exam-day score. Ties keep their order. */
export function sortByExamGain(
  cards: Card[],
  bank: QuestionBank,
  now: number,
  { daysUntilExam, dailyGoal }: { daysUntilExam: number; dailyGoal: number },
): Card[] {
  const forecasts = cards.map(card => {
    const weight = getQuestionWeight(bank, bank.getQuestion(card.questionId));
    return forecastGains(card, weight, now, daysUntilExam);
  });
  const cutoffGain = getCutoffGain(forecasts, daysUntilExam * dailyGoal);
  return sortBy(forecasts, forecast => -getNetGain(forecast, cutoffGain)).map(({ card }) => card);
}
