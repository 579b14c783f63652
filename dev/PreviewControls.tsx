import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { type ReactElement, useSyncExternalStore } from 'react';

import { getActivity, subscribeToActivity } from './activityLog';
import { getPreviewState, type PreviewState, updatePreviewState } from './previewState';
import { storeSampleProgress } from './sampleProgress';
import { emitForeground, previewServices } from './standIns';

const SWITCH_LABELS = {
  failsWrites: 'Fail storage writes',
  failsReads: 'Fail storage reads',
  deniesNotifications: 'Deny notifications',
};

function applyPreviewState(changes: Partial<PreviewState>): void {
  updatePreviewState(changes);
  emitForeground();
}

function advanceClock(durationMs: number): void {
  applyPreviewState({ clockOffsetMs: getPreviewState().clockOffsetMs + durationMs });
}

async function loadSampleProgress(): Promise<void> {
  await storeSampleProgress(previewServices);
  location.reload();
}

function clearStorage(): void {
  localStorage.clear();
  location.reload();
}

export function PreviewControls(): ReactElement {
  const activity = useSyncExternalStore(subscribeToActivity, getActivity);
  return (
    <>
      <h2>Preview controls</h2>
      <button onClick={loadSampleProgress}>Load sample progress</button>
      <button onClick={() => advanceClock(millisecondsInDay)}>Advance one day</button>
      <button onClick={() => advanceClock(10 * millisecondsInMinute)}>Advance ten minutes</button>
      <button onClick={clearStorage}>Reinstall</button>
      {Object.entries(SWITCH_LABELS).map(([name, label]) => (
        <label key={name}>
          <input
            type="checkbox"
            defaultChecked={getPreviewState()[name as keyof typeof SWITCH_LABELS]}
            onChange={event => applyPreviewState({ [name]: event.target.checked })}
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
