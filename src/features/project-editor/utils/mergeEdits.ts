import { isSameValue, type ProjectFormValues } from './formValues';

/** A field that a saved project has. The other two belong to one submission. */
export type SavedField = Exclude<keyof ProjectFormValues, 'actual_pct' | 'change_reason'>;

export type Side = 'mine' | 'theirs';

/** Two edits of the same `base` values. */
export type ConcurrentEdits = Record<'base' | Side, ProjectFormValues>;

function getComparableValue(values: ProjectFormValues, field: SavedField): unknown {
  const { schedule } = values;
  if (field !== 'schedule') return values[field];
  return schedule.kind === 'custom' ? schedule.points : schedule.kind;
}

function isDifferent(first: ProjectFormValues, second: ProjectFormValues, field: SavedField) {
  return !isSameValue(getComparableValue(first, field), getComparableValue(second, field));
}

/** Splits the fields that they changed by whether I changed them to something else. */
export function compareEdits({ base, mine, theirs }: ConcurrentEdits) {
  const changedFields = (Object.keys(base) as SavedField[]).filter((field) =>
    isDifferent(base, theirs, field),
  );
  const isConflicting = (field: SavedField) =>
    isDifferent(base, mine, field) && isDifferent(mine, theirs, field);
  return {
    conflictingFields: changedFields.filter(isConflicting),
    theirFields: changedFields.filter((field) => !isConflicting(field)),
  };
}

/** A three-way merge. A conflicting field keeps their value unless `choices` says 'mine'. */
export function mergeEdits(
  edits: ConcurrentEdits,
  choices: Partial<Record<SavedField, Side>>,
): ProjectFormValues {
  const { conflictingFields, theirFields } = compareEdits(edits);
  const fields = [
    ...theirFields,
    ...conflictingFields.filter((field) => choices[field] !== 'mine'),
  ];
  return {
    ...edits.mine,
    ...Object.fromEntries(fields.map((field) => [field, edits.theirs[field]])),
  };
}
