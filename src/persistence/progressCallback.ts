/**
 * Receives the completed fraction of a long operation, from 0 to 1. The operation awaits it, which
 * gives the caller a chance to let the screen redraw.
 */
export type ProgressCallback = (fraction: number) => Promise<void> | void;
