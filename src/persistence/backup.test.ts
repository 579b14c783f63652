import noop from 'lodash/noop';

import { buildProgress, buildSettings, NOW } from '../../test/builders';
import { buildPickedFile } from '../../test/fakes/FakeFiles';
import { BACKUP_V1_TEXT } from '../../test/fixtures';
import { setJsonField } from '../../test/jsonText';
import { createBackupFile, readBackup } from './backup';

const INDENTED_TEXT = JSON.stringify(JSON.parse(BACKUP_V1_TEXT), null, 2);

function readText(text, sizeBytes?) {
  return readBackup(buildPickedFile(text, sizeBytes), noop);
}

function changeField(fieldPath, value) {
  return setJsonField(BACKUP_V1_TEXT, fieldPath, value);
}

describe('readBackup', () => {
  it.each([
    ['a byte order mark', `\uFEFF${BACKUP_V1_TEXT}`],
    ['indentation', INDENTED_TEXT],
    ['CRLF line ends', `${INDENTED_TEXT}\n`.replaceAll('\n', '\r\n')],
    ['surrounding blank lines', `\n\n${BACKUP_V1_TEXT}\n \n`],
    ['an unknown field', changeField('progress.note', 'mine')],
  ])('reads the same backup from a file with %s', async (_name, text) => {
    expect(await readText(text)).toEqual(await readText(BACKUP_V1_TEXT));
  });

  it.each([
    ['empty', 'no content', ''],
    ['empty', 'only a byte order mark and blank lines', '\uFEFF\r\n'],
    ['truncated', 'the second half missing', BACKUP_V1_TEXT.slice(0, 50_000)],
    ['truncated', 'the last character missing', BACKUP_V1_TEXT.slice(0, -1)],
    ['truncated', 'indentation and the end missing', `\uFEFF${INDENTED_TEXT.slice(0, 500)}`],
    ['foreign', 'CSV text', 'question,answer\n1,2'],
    ['foreign', "another app's JSON", '{"app":"other","formatVersion":2}'],
    ['foreign', 'JSON that is no object', 'null'],
    ['newerFormat', 'formatVersion 2', '{"app":"teichaku","formatVersion":2}'],
  ])('refuses as %s a file with %s', async (problem, _name, text) => {
    await expect(readText(text)).rejects.toMatchObject({ name: 'BackupError', problem });
  });

  it.each([
    ['formatVersion', 0],
    ['preferences.newPerDay', 51],
    ['preferences.examDate', '2027-02-30'],
    ['progress.cards.sql-01.stability', null],
    ['progress.streak', undefined],
    ['progress.runningMock.items.0.choiceOrder', [0, 0, 1, 2]],
    ['mockAttempts.0.items', []],
    ['reviewLogs.261.chosenIndex', 4],
  ])('refuses as damaged, naming the field, a backup whose %s is %j', async (fieldPath, value) => {
    await expect(readText(changeField(fieldPath, value))).rejects.toMatchObject({
      problem: 'damaged',
      detail: expect.stringContaining(fieldPath),
    });
  });

  it('refuses as damaged two mock exams with one id, which would share a storage key', async () => {
    const [attempt] = JSON.parse(BACKUP_V1_TEXT).mockAttempts;
    await expect(readText(changeField('mockAttempts.1', attempt))).rejects.toMatchObject({
      problem: 'damaged',
    });
  });

  it('refuses a file over 50 MB without reading it', async () => {
    const file = { sizeBytes: 50 * 1024 * 1024 + 1, readText: jest.fn() };
    await expect(readBackup(file, noop)).rejects.toMatchObject({ problem: 'tooLarge' });
    expect(file.readText).not.toHaveBeenCalled();
  });

  it('refuses a file over 50 MB whose provider reports no size', async () => {
    await expect(readText(' '.repeat(50 * 1024 * 1024 + 1), null)).rejects.toMatchObject({
      problem: 'tooLarge',
    });
  });
});

describe('createBackupFile', () => {
  it('refuses a history that would be too large to restore', () => {
    const [log] = JSON.parse(BACKUP_V1_TEXT).reviewLogs;
    const reviewLogTexts = Array(400_000).fill(JSON.stringify(log));
    const history = { progress: buildProgress(), reviewLogTexts, mockAttemptTexts: [] };

    expect(() => createBackupFile(history, buildSettings(), NOW)).toThrow(/tooLarge/);
  });
});
