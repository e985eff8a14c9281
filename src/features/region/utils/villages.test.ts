import { VILLAGES } from '../testing/stubRegion';
import { findNearestVillage, searchVillages } from './villages';

function searchNames(query: string) {
  return searchVillages(VILLAGES, query).map(({ village }) => village);
}

test.each(['sumur', 'SUMUR BOTO', 'Kel. Sumurboto, Kec. Banyumanik'])(
  '"%s" finds Sumurboto',
  (query) => {
    expect(searchNames(query)).toEqual(['Sumurboto']);
  },
);

test('a village comes before the others of its namesake district', () => {
  expect(searchNames('tembalang')).toEqual(['Tembalang', 'Bulusan']);
});

test('a query without a name finds nothing', () => {
  expect(searchNames('Kel. ')).toEqual([]);
});

test('a village without a point of its own is never the nearest', () => {
  const villages = VILLAGES.map((item) => ({ ...item, is_located: item.village !== 'Sumurboto' }));

  expect(findNearestVillage(villages, { lat: -7.0502, lng: 110.4263 })?.village).toBe('Tembalang');
});
