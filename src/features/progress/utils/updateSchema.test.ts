import { createUpdateSchema, findPreviousPct } from './updateSchema';

const HISTORY = [
  { date: '2027-06-01', actual_pct: 20 },
  { date: '2027-06-20', actual_pct: 28 },
  { date: '2027-06-20', actual_pct: 30 },
  { date: '2027-06-10', actual_pct: 25 },
];

function listInvalidFields(values, history = HISTORY) {
  const result = createUpdateSchema(history, '2027-07-01').safeParse({
    actual_pct: 45,
    note: '',
    date: '2027-07-01',
    attachments: [],
    ...values,
  });
  return result.error?.issues.map(({ path }) => path[0]) ?? [];
}

test.each([
  ['2027-05-31', 0],
  ['2027-06-15', 25],
  ['2027-06-20', 30],
  ['2027-07-01', 30],
])('an update on %s follows %d%%', (date, expectedPct) => {
  expect(findPreviousPct(HISTORY, date)).toBe(expectedPct);
});

test.each([
  ['an unchanged value with no note', { actual_pct: 30 }, []],
  ['100', { actual_pct: 100 }, []],
  ['100.01', { actual_pct: 100.01 }, ['actual_pct']],
  ['an empty percentage', { actual_pct: null }, ['actual_pct']],
  ['a date after today', { date: '2027-07-02' }, ['date']],
  ['a decrease with 20 characters', { actual_pct: 29, note: 'a'.repeat(20) }, []],
  ['a decrease with 19 and spaces', { actual_pct: 29, note: ` ${'a'.repeat(19)} ` }, ['note']],
  ['a decrease with 10 emoji', { actual_pct: 29, note: '🚧'.repeat(10) }, ['note']],
  ['a back-dated value above its predecessor', { actual_pct: 26, date: '2027-06-15' }, []],
])('validation of %s', (_name, values, expectedFields) => {
  expect(listInvalidFields(values)).toEqual(expectedFields);
});

test.each([
  ['2027-06-20', []],
  ['2027-06-21', ['actual_pct']],
])('validation of a second 100 on %s, after one on 20 June', (date, expectedFields) => {
  const history = [{ date: '2027-06-20', actual_pct: 100 }];

  expect(listInvalidFields({ actual_pct: 100, date }, history)).toEqual(expectedFields);
});
