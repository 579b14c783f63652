/**
 * Receives the completed fraction of a long operation, from 0 to 1. The operation awaits it, so
 * the caller can yield to the renderer.
 */
export type ProgressCallback = (fraction: number) => Promise<void> | void;

/** The callback for one part of an operation, which runs from fraction `start` to `end` of it. */
export function scaleProgress(
  onProgress: ProgressCallback,
  start: number,
  end: number,
): ProgressCallback {
  return fraction => onProgress(start + (end - start) * fraction);
}
