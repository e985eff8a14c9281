import fc from 'fast-check';

import { parsePastedSchedule } from './parsePastedSchedule';

const PROPERTY_OPTIONS = { seed: 20270701, numRuns: 100 };

describe('dates', () => {
  test.each([
    ['03/08/2027', '2027-08-03'],
    ['3/8/27', '2027-08-03'],
    ['03-08-2027', '2027-08-03'],
    ['03.08.2027', '2027-08-03'],
    ['2027-08-03', '2027-08-03'],
    ['3 Agustus 2027', '2027-08-03'],
    ['03-Agu-27', '2027-08-03'],
    ['3 Ags 2027', '2027-08-03'],
    ['03-Aug-27', '2027-08-03'],
    ['3 Mei 2027', '2027-05-03'],
    ['3 May 2027', '2027-05-03'],
    ['3 March 2027', '2027-03-03'],
    ['29/02/2028', '2028-02-29'],
  ])('reads %s as %s', (cell, date) => {
    expect(parsePastedSchedule(`${cell}\t10`)).toEqual({ points: [{ date, planned_pct: 10 }] });
  });

  test.each(['12/31/2027', '29/02/2027', '31/04/2027', '01/01/1900', '03/08', '46602', 'M1'])(
    'refuses %s',
    (cell) => {
      expect(parsePastedSchedule(`${cell}\t10`)).toEqual({
        error: { code: 'paste_date', limit: 1 },
      });
    },
  );
});

describe('percentages', () => {
  test.each([
    ['45,5', 45.5],
    ['45.5', 45.5],
    ['45,5 %', 45.5],
    ['100,00%', 100],
    ['1,005', 1.01],
    ['100,0000001', 100],
  ])('reads %s as %d', (cell, plannedPct) => {
    expect(parsePastedSchedule(`31/01/2027\t${cell}`)).toEqual({
      points: [{ date: '2027-01-31', planned_pct: plannedPct }],
    });
  });

  test.each(['100,01', '-5', '1.250,5', '1e2', '#REF!'])('refuses %s', (cell) => {
    expect(parsePastedSchedule(`31/01/2027\t${cell}`)).toEqual({
      error: { code: 'paste_percent', limit: 1 },
    });
  });
});

describe('rows', () => {
  test('skips a header and blank rows', () => {
    expect(parsePastedSchedule('Tanggal\tRencana (%)\r\n\t\r\n31/01/2027\t4,5\r\n')).toEqual({
      points: [{ date: '2027-01-31', planned_pct: 4.5 }],
    });
  });

  test.each(['31 Jan 2027;4,5', '31 Jan 2027 4,5', '31/01/2027    4,5 % '])(
    'splits the typed row "%s"',
    (row) => {
      expect(parsePastedSchedule(row)).toEqual({
        points: [{ date: '2027-01-31', planned_pct: 4.5 }],
      });
    },
  );

  test.each(['28/02/2027\t', '2\t28/02/2027\t12'])(
    'names the row "%s", which lacks two cells',
    (row) => {
      expect(parsePastedSchedule(`31/01/2027\t4\n\n${row}`)).toEqual({
        error: { code: 'paste_columns', limit: 3 },
      });
    },
  );

  test('refuses a repeated date', () => {
    expect(parsePastedSchedule('31/01/2027\t4\n2027-01-31\t5')).toEqual({
      error: { code: 'paste_duplicate_date', limit: 2 },
    });
  });

  test('refuses text with no rows', () => {
    expect(parsePastedSchedule(' \n')).toEqual({ error: { code: 'required' } });
  });

  test('refuses a 401st point', () => {
    const rows = Array.from({ length: 401 }, (_, index) => {
      return `1/${(index % 12) + 1}/${2000 + Math.floor(index / 12)}\t1`;
    });

    expect(parsePastedSchedule(rows.join('\n'))).toEqual({
      error: { code: 'paste_too_many', limit: 400 },
    });
  });
});

describe('properties', () => {
  const pointArbitrary = fc.record({
    date: fc
      .date({ min: new Date('1990-01-01'), max: new Date('2089-12-31'), noInvalidDate: true })
      .map((date) => date.toISOString().slice(0, 10)),
    planned_pct: fc.integer({ min: 0, max: 10_000 }).map((hundredths) => hundredths / 100),
  });

  test('reads back any points that a spreadsheet wrote, in date order', () => {
    fc.assert(
      fc.property(
        fc.uniqueArray(pointArbitrary, { minLength: 1, selector: (point) => point.date }),
        fc.record({
          dateSeparator: fc.constantFrom('/', '-', '.'),
          yearLength: fc.constantFrom(2, 4),
          cellSeparator: fc.constantFrom('\t', ';', ' '),
          decimalMark: fc.constantFrom(',', '.'),
          suffix: fc.constantFrom('', '%', ' %'),
          lineBreak: fc.constantFrom('\n', '\r\n'),
        }),
        (points, style) => {
          const rows = points.map((point) => {
            const [year, month, day] = point.date.split('-');
            const date = [day, month, year?.slice(-style.yearLength)].join(style.dateSeparator);
            const pct = point.planned_pct.toFixed(2).replace('.', style.decimalMark);
            return `${date}${style.cellSeparator}${pct}${style.suffix}`;
          });

          expect(parsePastedSchedule(rows.join(style.lineBreak))).toEqual({
            points: [...points].sort((first, second) => (first.date < second.date ? -1 : 1)),
          });
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  test('never accepts a damaged cell as a value out of range', () => {
    const noise = fc.string({ unit: fc.constantFrom(...'0123456789/-.,% \tMei'), maxLength: 3 });
    fc.assert(
      fc.property(noise, noise, (dateNoise, percentNoise) => {
        const result = parsePastedSchedule(`1/2/20${dateNoise}\t9${percentNoise}`);

        for (const point of 'points' in result ? result.points : []) {
          expect(point.date).toMatch(/^(199|20\d)\d-02-01$/);
          expect(point.planned_pct).toBeLessThanOrEqual(100);
        }
      }),
      { ...PROPERTY_OPTIONS, numRuns: 500 },
    );
  });
});
