import range from 'lodash/range';

import { buildProgress } from '../../../test/builders';
import { countLogs } from '../../../test/logCount';
import { closeLogChunks, EMPTY_ARCHIVE } from './archive';

/** Numbers stand in for the logs. Three chunks are already closed. */
function closeChunks(recentLogCount) {
  const progress = buildProgress({ logChunkCount: 3, recentLogs: range(recentLogCount) });
  return closeLogChunks({ progress, archive: EMPTY_ARCHIVE });
}

describe('closeLogChunks', () => {
  it('closes nothing while a full chunk would include one of the newest 52 logs', () => {
    expect(closeChunks(251).archive.logChunks).toEqual([]);
  });

  it('closes the oldest 200 logs under the next index', () => {
    const { progress, archive } = closeChunks(252);
    expect(archive.logChunks).toEqual([{ index: 3, logs: range(200) }]);
    expect(progress).toMatchObject({ logChunkCount: 4, recentLogs: range(200, 252) });
  });

  it('closes several chunks at once without changing the log count', () => {
    const { progress, archive } = closeChunks(700);
    expect(archive.logChunks.map(({ index }) => index)).toEqual([3, 4, 5]);
    expect(countLogs(progress)).toBe(1300);
  });
});
