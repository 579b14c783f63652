import { extractNumbers, getKeyText, getStem } from '../../../test/answerKeys';
import { LANGUAGES } from '../../domain/questions/language';

const FULL_BACKUP_DAY = 0;

/** Counts the backups in the chain from the backup of `day` back to the full backup. */
function countRestoreBackups(day: number, getBaseDay: (day: number) => number): number {
  return day === FULL_BACKUP_DAY ? 1 : 1 + countRestoreBackups(getBaseDay(day), getBaseDay);
}

describe.each(LANGUAGES)('infrastructure-mlops answer keys (%s)', language => {
  test('infrastructure-mlops-03: the key counts the differential and incremental restore chains', () => {
    const questionId = 'infrastructure-mlops-03';
    const [lastDay] = extractNumbers(getStem(questionId, language));

    const differentialCount = countRestoreBackups(lastDay, () => FULL_BACKUP_DAY);
    const incrementalCount = countRestoreBackups(lastDay, day => day - 1);

    expect(extractNumbers(getKeyText(questionId, language))).toEqual([
      differentialCount,
      incrementalCount,
    ]);
  });
});
