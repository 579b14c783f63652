import noop from 'lodash/noop';

import { questionBank } from '../src/content';
import { EMPTY_ARCHIVE } from '../src/domain/progress/archive';
import { isRatable } from '../src/domain/study/answer';
import { getCurrentAnswer, getCurrentItem } from '../src/domain/study/session';
import { readBackup } from '../src/persistence/backup';
import { Repository } from '../src/persistence/repository';
import { createAppStore } from '../src/store';
import { clockTicked } from '../src/store/clockSlice';
import { exportBackup, loadData, restoreBackup } from '../src/store/dataThunks';
import { checkLaunchRecords } from '../src/store/integrityThunks';
import { chooseMockAnswer, showMockQuestion, startMock } from '../src/store/mockThunks';
import {
  advanceSession,
  rateCurrentAnswer,
  startSession,
  submitAnswer,
} from '../src/store/studyThunks';
import { buildSettings, NOW } from './builders';
import { createFakeServices } from './fakes/createFakeServices';
import { buildPickedFile } from './fakes/FakeFiles';
import { FakeStorage } from './fakes/FakeStorage';
import { getChoiceIndex } from './simulateAnswer';
import { parseLocalTime } from './time';

/** The fakes settle in microtasks, so all queued storage work is over by the next macrotask. */
function waitUntilIdle() {
  return new Promise(resolve => setImmediate(resolve));
}

/** The app's real store and repository on fake services, without any screen. */
export class TestDevice {
  now = NOW;
  storage: FakeStorage;
  services;
  store;

  constructor(entries: Iterable<[string, string]> = []) {
    this.storage = new FakeStorage(entries);
    let idCount = 0;
    this.services = createFakeServices({
      storage: this.storage,
      clock: { now: () => this.now },
      // Counted per device, so that the same steps on two devices give equal data.
      ids: { createUuid: () => `device-id-${++idCount}` },
    });
  }

  get state() {
    return this.store.getState();
  }

  get progress() {
    return this.state.history.progress;
  }

  /** Starts a new process on the same storage. */
  async launch() {
    this.store = createAppStore(this.services);
    await this.dispatch(loadData());
    await this.dispatch(checkLaunchRecords());
    return this;
  }

  /** Sets the clock to a local time such as `2027-01-10 09:00`. */
  setTime(dateTime: string) {
    this.now = parseLocalTime(dateTime);
    this.store.dispatch(clockTicked({ now: this.now }));
  }

  /** Resolves once the saves that `action` causes have succeeded or failed. */
  async dispatch(action) {
    try {
      return await this.store.dispatch(action);
    } finally {
      await waitUntilIdle();
    }
  }

  /** Taps a choice of the current question. */
  chooseAnswer(correct = true) {
    const { questionId } = getCurrentItem(this.state.session);
    const chosenIndex = getChoiceIndex(questionBank.getQuestion(questionId), correct);
    return this.dispatch(submitAnswer(chosenIndex));
  }

  /** Answers `count` questions correctly, or all that remain, and rates them Good. */
  async answerQuestions(count = Infinity) {
    for (let index = 0; index < count && getCurrentItem(this.state.session); index += 1) {
      await this.chooseAnswer();
      const answer = getCurrentAnswer(this.state.session);
      await this.dispatch(isRatable(answer) ? rateCurrentAnswer('good') : advanceSession());
    }
  }

  /** Starts a session and answers as `answerQuestions` does. */
  async runSession(request, count = Infinity) {
    await this.dispatch(startSession(request));
    await this.answerQuestions(count);
  }

  /** Starts a mock exam and picks the first stored choice of `count` questions. */
  async answerMock(count) {
    this.store.dispatch(startMock());
    for (let index = 0; index < count; index += 1) {
      this.store.dispatch(showMockQuestion(index));
      this.store.dispatch(chooseMockAnswer(0));
    }
    await waitUntilIdle();
  }

  async exportText() {
    await this.dispatch(exportBackup(noop));
    return this.services.sharing.sharedFiles.pop().text;
  }

  /** The exported preferences, progress and archive. */
  async readAllData() {
    const { preferences, progress, mockAttempts, reviewLogs } = JSON.parse(await this.exportText());
    return { preferences, progress, mockAttempts, reviewLogs };
  }

  async restoreText(text) {
    await this.dispatch(restoreBackup(await readBackup(buildPickedFile(text), noop), noop));
  }
}

/** Launches on storage that holds `progress` and `archive`, or nothing. */
export async function launchDevice({ progress = null, archive = EMPTY_ARCHIVE } = {}) {
  const device = new TestDevice();
  if (progress !== null) {
    const repository = new Repository(device.services, questionBank);
    await repository.save({ progress, archive, settings: buildSettings() });
  }
  return device.launch();
}
