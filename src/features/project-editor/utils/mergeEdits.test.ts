import { buildProjectDetail } from '@/features/projects/testing/builders';

import { toFormValues, type ProjectFormValues } from './formValues';
import { compareEdits, mergeEdits } from './mergeEdits';

const base = toFormValues(buildProjectDetail());

function buildEdits(mine: Partial<ProjectFormValues>, theirs: Partial<ProjectFormValues>) {
  return { base, mine: { ...base, ...mine }, theirs: { ...base, ...theirs } };
}

test('edits of different fields are both kept', () => {
  const edits = buildEdits({ contractor: 'CV Saya', change_reason: 'Adendum' }, { disbursed: 5 });

  expect(mergeEdits(edits, {})).toEqual({
    ...base,
    contractor: 'CV Saya',
    change_reason: 'Adendum',
    disbursed: 5,
  });
});

test('the same change on both sides is no conflict', () => {
  const edits = buildEdits({ disbursed: 5 }, { disbursed: 5 });

  expect(compareEdits(edits).conflictingFields).toEqual([]);
});

test.each([
  ['mine', 4],
  ['theirs', 5],
] as const)('choosing %s for a conflicting field keeps %d', (side, disbursed) => {
  const edits = buildEdits({ disbursed: 4 }, { disbursed: 5 });

  expect(mergeEdits(edits, { disbursed: side }).disbursed).toBe(disbursed);
});

test('custom points left behind a preset are no change', () => {
  const edits = buildEdits(
    { schedule: { kind: 'linear', points: [{ date: '2027-12-31', planned_pct: 100 }] } },
    { schedule: { kind: 's_curve', points: [] } },
  );

  expect(compareEdits(edits)).toEqual({ conflictingFields: [], theirFields: ['schedule'] });
});
