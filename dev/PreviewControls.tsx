import { type ReactElement, useSyncExternalStore } from 'react';

import { getActivity, subscribeToActivity } from './activityLog';
import { getPreviewState, type PreviewState, updatePreviewState } from './previewState';
import { storeSampleProgress } from './sampleProgress';
import { emitForeground, previewServices } from './standIns';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

const SWITCH_LABELS = {
  failsWrites: 'Fail storage writes',
  failsReads: 'Fail storage reads',
  deniesNotifications: 'Deny notifications',
};

function changeDevice(changes: Partial<PreviewState>): void {
  updatePreviewState(changes);
  emitForeground();
}

function advanceClock(durationMs: number): void {
  changeDevice({ clockOffsetMs: getPreviewState().clockOffsetMs + durationMs });
}

async function loadSampleProgress(): Promise<void> {
  await storeSampleProgress(previewServices);
  location.reload();
}

function eraseEverything(): void {
  localStorage.clear();
  location.reload();
}

export function PreviewControls(): ReactElement {
  const activity = useSyncExternalStore(subscribeToActivity, getActivity);
  return (
    <>
      <h2>Preview controls</h2>
      <button onClick={loadSampleProgress}>Load sample progress</button>
      <button onClick={() => advanceClock(DAY_MS)}>Advance one day</button>
      <button onClick={() => advanceClock(10 * MINUTE_MS)}>Advance ten minutes</button>
      <button onClick={eraseEverything}>Reinstall</button>
      {Object.entries(SWITCH_LABELS).map(([name, label]) => (
        <label key={name}>
          <input
            type="checkbox"
            defaultChecked={getPreviewState()[name as keyof typeof SWITCH_LABELS]}
            onChange={event => changeDevice({ [name]: event.target.checked })}
          />{' '}
          {label}
        </label>
      ))}
      <ul aria-label="Device activity">
        {activity.map((entry, index) => (
          <li key={index}>{entry}</li>
        ))}
      </ul>
    </>
  );
}
