import type { WithLock } from './types';

/** Creates named locks that exclude tasks within one JavaScript runtime. */
export function createProcessLock(): WithLock {
  const lastTasks = new Map<string, Promise<unknown>>();
  return (name, task) => {
    const result = (lastTasks.get(name) ?? Promise.resolve()).then(task, task);
    lastTasks.set(name, result);
    return result;
  };
}
