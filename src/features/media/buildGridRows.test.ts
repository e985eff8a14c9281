import fc from 'fast-check';

import { buildGridRows } from './buildGridRows';
import { buildMedia } from './testing/buildMedia';

it('keeps every item in order, under its own date, within the column count', () => {
  const days = fc.array(fc.integer({ min: 10, max: 14 }), { maxLength: 30 });
  const property = fc.property(days, fc.integer({ min: 1, max: 5 }), (dayList, columnCount) => {
    const media = dayList
      .sort()
      .map((day, index) => buildMedia(`item-${index}`, { date: `2027-07-${day}` }));

    const rows = buildGridRows(media, columnCount);

    let headingDate = '';
    for (const row of rows) {
      if (row.type === 'heading') headingDate = row.date;
      else {
        expect(row.items.length).toBeLessThanOrEqual(columnCount);
        expect(new Set(row.items.map(({ date }) => date))).toEqual(new Set([headingDate]));
      }
    }
    expect(rows.flatMap((row) => (row.type === 'tiles' ? row.items : []))).toEqual(media);
    expect(new Set(rows.map(({ key }) => key)).size).toBe(rows.length);
  });

  fc.assert(property, { seed: 1 });
});
