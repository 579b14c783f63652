import { BACKUP_V1_TEXT, STORAGE_V1_ENTRIES } from '../../test/fixtures';
import { launchDevice, TestDevice } from '../../test/TestDevice';

async function restoreFixture() {
  const device = await launchDevice();
  await device.restoreText(BACKUP_V1_TEXT);
  return device.launch();
}

describe.each([
  ['stored progress', () => new TestDevice(STORAGE_V1_ENTRIES).launch()],
  ['a backup', restoreFixture],
])('%s of format version 1', (_name, openFixture) => {
  let device;

  beforeAll(async () => {
    device = await openFixture();
  });

  it('keeps the schedule of a card', () => {
    expect(device.progress.cards['sql-01']).toMatchObject({
      state: 'review',
      stability: 25.79360509476422,
      difficulty: 4.510985606964673,
      due: 1801494000000,
    });
  });

  it('keeps the bookmarks', () => {
    const cards = Object.values(device.progress.cards).filter(card => card.bookmarked);
    expect(cards.map(card => card.questionId)).toEqual(['probability-02', 'sql-01']);
  });

  it('keeps the streak and the unfinished challenge', () => {
    expect(device.progress).toMatchObject({
      streak: { current: 7, best: 7, lastCompletedDate: '2027-01-09' },
      dailyChallenge: { answeredIds: ['security-05', 'problem-framing-01'], completed: false },
    });
  });

  it('keeps the running mock exam', () => {
    const { items, currentIndex } = device.progress.runningMock;
    expect(items.slice(0, 4).map(item => item.chosenIndex)).toEqual([0, 0, 0, null]);
    expect(items[currentIndex].flagged).toBe(true);
  });

  it('keeps the settings', () => {
    expect(device.state.settings).toMatchObject({
      language: 'ja',
      newPerDay: 15,
      examDate: '2027-03-07',
      reminderTime: '07:30',
    });
  });

  it('keeps every log', async () => {
    expect((await device.readAllData()).reviewLogs).toHaveLength(262);
  });

  it('keeps the submitted mock exam', async () => {
    const { mockAttempts } = await device.readAllData();
    expect(mockAttempts[0].items.filter(item => item.correct)).toHaveLength(38);
    expect(device.progress.mockSummaries).toMatchObject([{ correctCount: 38, questionCount: 50 }]);
  });
});
