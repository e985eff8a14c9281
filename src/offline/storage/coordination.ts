import { createProcessLock } from './processLock';

export const withLock = createProcessLock();

/** A phone runs one instance of the app, so there is no other instance to notify. */
export function connectOtherInstances(_onChange: () => void): { notify: () => void } {
  return { notify: () => undefined };
}
