import { buildProgress } from './builders';
import { buildMockHistory, buildRunningMock } from './mockBuilders';
import { pressButton, renderApp } from './renderApp';

/** Launches the app during a mock exam. `options` are those of `buildRunningMock`. */
export function renderRunningMock(options = {}) {
  return renderApp({ progress: buildProgress({ runningMock: buildRunningMock(options) }) });
}

export async function submitExam() {
  await pressButton('Submit the exam');
  await pressButton('Submit and see result');
}

export async function continueLater() {
  await pressButton('Leave the exam');
  await pressButton('Continue later');
}

/** Goes from Home to the history. */
export async function openMockHistory() {
  await pressButton(/^Mock exam,/);
  await pressButton(/^Mock history,/);
}

export async function renderMockHistory(mockAttempts, options = {}) {
  const services = await renderApp({ ...buildMockHistory(mockAttempts), ...options });
  await openMockHistory();
  return services;
}
