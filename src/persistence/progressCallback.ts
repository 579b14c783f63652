/**
 * Receives the completed fraction of a long operation, from 0 to 1. The operation awaits it, so
 * the caller can yield to the renderer.
 */
export type ProgressCallback = (fraction: number) => Promise<void> | void;
