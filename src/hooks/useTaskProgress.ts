import { useState } from 'react';

import type { ProgressCallback } from '../persistence/progressCallback';
import { waitForFrame } from './waitForFrame';

/** Each step costs a frame, so a task with hundreds of batches reports only this often. */
const PERCENT_STEP = 5;

interface TaskProgress {
  percent: number;
  /** Runs `task` from 0%, letting the screen redraw before it starts and at each step. */
  runTask<Result>(task: (onProgress: ProgressCallback) => Promise<Result>): Promise<Result>;
}

export function useTaskProgress(): TaskProgress {
  const [percent, setPercent] = useState(0);
  return {
    percent,
    async runTask(task) {
      let shownPercent: number | null = null;
      const showProgress: ProgressCallback = async fraction => {
        const nextPercent = Math.floor((fraction * 100) / PERCENT_STEP) * PERCENT_STEP;
        if (nextPercent !== shownPercent) {
          shownPercent = nextPercent;
          setPercent(nextPercent);
          await waitForFrame();
        }
      };
      await showProgress(0);
      return task(showProgress);
    },
  };
}
