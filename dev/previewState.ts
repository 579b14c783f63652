/** What the preview controls can change. It survives a reload, like the state of a phone. */
export interface PreviewState {
  clockOffsetMs: number;
  failsReads: boolean;
  failsWrites: boolean;
  deniesNotifications: boolean;
}

export const PREVIEW_STATE_KEY = 'previewState';

const DEFAULT_STATE: PreviewState = {
  clockOffsetMs: 0,
  failsReads: false,
  failsWrites: false,
  deniesNotifications: false,
};

export function getPreviewState(): PreviewState {
  return { ...DEFAULT_STATE, ...JSON.parse(localStorage.getItem(PREVIEW_STATE_KEY) ?? '{}') };
}

export function updatePreviewState(changes: Partial<PreviewState>): void {
  localStorage.setItem(PREVIEW_STATE_KEY, JSON.stringify({ ...getPreviewState(), ...changes }));
}
