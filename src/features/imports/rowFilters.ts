import type { ImportPreview, ImportRow, SkippedRow } from './types';

export const ROW_FILTERS = [
  'all',
  'refuse',
  'warning',
  'create',
  'update',
  'unchanged',
  'skipped',
] as const;

export type RowFilter = (typeof ROW_FILTERS)[number];
export type RowGroups = Record<RowFilter, (ImportRow | SkippedRow)[]>;

export function groupRows({ items, skipped_rows }: ImportPreview): RowGroups {
  const listByAction = (action: ImportRow['action']) =>
    items.filter((row) => row.action === action);
  return {
    all: items,
    refuse: listByAction('refuse'),
    warning: items.filter((row) => row.warnings.length > 0),
    create: listByAction('create'),
    update: listByAction('update'),
    unchanged: listByAction('unchanged'),
    skipped: skipped_rows,
  };
}
