import type { ProjectChange } from '../types';

export type ChangeGroup = [ProjectChange, ...ProjectChange[]];

/** Groups the changes of one edit, which share their time, author and reason. Keeps the order. */
export function groupChanges(changes: ProjectChange[]): ChangeGroup[] {
  const groups = new Map<string, ChangeGroup>();
  for (const change of changes) {
    const key = JSON.stringify([change.created_at, change.author_name, change.reason]);
    const group = groups.get(key);
    groups.set(key, group ? [...group, change] : [change]);
  }
  return [...groups.values()];
}
