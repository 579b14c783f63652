import { screen } from '@testing-library/react-native';

import { addAnswer, buildProgress } from '../../../test/builders';
import {
  pressButton,
  readReportedOperations,
  readSavedData,
  relaunchApp,
  renderApp,
} from '../../../test/renderApp';
import { chooseWrongAnswer, completeQuestions } from '../../../test/studyActions';
import { questionBank } from '../../content';

const SAVE_ERROR = 'Could not save progress, retry?';
const LOAD_ERROR = 'Could not load your progress';

function renderAppWithOneAnswer() {
  return renderApp({ progress: addAnswer(buildProgress(), 'sql-01', { source: 'review' }) });
}

describe('a failed save', () => {
  async function answerTwiceWithoutStorage() {
    const services = await renderApp();
    await pressButton('Start review');
    services.storage.failsWrites = true;
    await completeQuestions(2);
    return services;
  }

  it('asks to retry', async () => {
    await answerTwiceWithoutStorage();

    expect(screen.getByText(SAVE_ERROR)).toBeOnTheScreen();
  });

  it('stores every answer held in memory once a retry succeeds', async () => {
    const services = await answerTwiceWithoutStorage();

    services.storage.failsWrites = false;
    await pressButton('Retry');

    expect(screen.queryByText(SAVE_ERROR)).not.toBeOnTheScreen();
    expect((await readSavedData(services)).progress.recentLogs).toHaveLength(2);
  });

  it('queues an error report', async () => {
    const services = await answerTwiceWithoutStorage();

    services.storage.failsWrites = false;
    await pressButton('Retry');

    expect(readReportedOperations(services)).toContain('save');
  });
});

describe('a failed load', () => {
  it('opens the saved progress once a retry succeeds', async () => {
    const services = await renderAppWithOneAnswer();
    services.storage.failsReads = true;
    await relaunchApp(services);
    expect(screen.getByRole('heading', { name: LOAD_ERROR })).toBeOnTheScreen();

    services.storage.failsReads = false;
    await pressButton('Retry');

    expect(screen.getByLabelText('9 new')).toBeOnTheScreen();
  });

  it.each([
    ['damaged', '{"formatVersion":1', /is damaged/],
    ['newer', '{"formatVersion":2}', /newer version of Teichaku/],
  ])('names the cause for %s progress and writes nothing', async (_name, text, message) => {
    const services = await renderAppWithOneAnswer();
    services.storage.values.set('progress', text);
    const storedValues = new Map(services.storage.values);

    await relaunchApp(services);
    await pressButton('Retry');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(services.storage.values).toEqual(storedValues);
  });

  it('keeps the progress when only the settings are damaged', async () => {
    const services = await renderAppWithOneAnswer();
    services.storage.values.set('settings', '{');
    await relaunchApp(services);

    await pressButton('Continue with default settings');

    expect(screen.getByLabelText('9 new')).toBeOnTheScreen();
  });
});

describe('a render error', () => {
  /** The topic's name is first needed to render an answered question. */
  async function crashAfterOneAnswer() {
    const services = await renderApp();
    await pressButton('Start review');
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const getTopic = jest.spyOn(questionBank, 'getTopic').mockImplementation(() => {
      throw new Error('Render failed');
    });
    await chooseWrongAnswer();
    getTopic.mockRestore();
    return services;
  }

  afterEach(() => jest.mocked(console.error).mockRestore());

  it('shows a recovery screen that navigates back to Home with the answer kept', async () => {
    await crashAfterOneAnswer();

    await pressButton('Back to Home');

    expect(screen.getByLabelText('9 new')).toBeOnTheScreen();
  });

  it('queues an error report', async () => {
    const services = await crashAfterOneAnswer();

    expect(readReportedOperations(services)).toEqual(['render']);
  });
});
