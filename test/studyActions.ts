import { screen } from '@testing-library/react-native';

import { questionBank } from '../src/content';
import { pressButton, pressElement } from './renderApp';
import { getChoiceIndex } from './simulateAnswer';

/** The question whose English stem is on screen. */
export function getShownQuestion() {
  const stems = screen.getAllByRole('heading').map(heading => getText(heading));
  const question = questionBank.questions.find(({ stem }) => stems.includes(stem.en));
  if (question === undefined) {
    throw new Error(`No question among the headings: ${stems.join(' | ')}`);
  }
  return question;
}

function getText(node) {
  return typeof node === 'string' ? node : node.children.map(getText).join('');
}

/** The row that shows the stored choice `choiceIndex` of the question on screen. */
export function getChoiceRow(choiceIndex: number) {
  const text = getShownQuestion().choices[choiceIndex].en;
  return screen.getAllByRole('radio').find(row => {
    const label = row.props['aria-label'] ?? row.props.accessibilityLabel;
    return `${label.slice('A. '.length)}\n`.startsWith(`${text}\n`);
  });
}

export function chooseCorrectAnswer() {
  return pressElement(getChoiceRow(getShownQuestion().correctIndex));
}

export function chooseWrongAnswer() {
  return pressElement(getChoiceRow(getChoiceIndex(getShownQuestion(), false)));
}

/** Answers the study question on screen, moves on with Good or Next, and returns the question. */
export async function completeQuestion({ correct = true } = {}) {
  const question = getShownQuestion();
  await (correct ? chooseCorrectAnswer() : chooseWrongAnswer());
  await pressButton(/^(Good,|Next$)/);
  return question;
}

export async function completeQuestions(count: number, options = {}) {
  const questions = [];
  for (let index = 0; index < count; index += 1) {
    questions.push(await completeQuestion(options));
  }
  return questions;
}
