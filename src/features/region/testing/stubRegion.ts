import { stubApi } from '@/testing/stubApi';

import type { Region, Village } from '../services/regionService';

function buildVillage(village: string, district: string, lat: number, lng: number): Village {
  return { address: `${village}, ${district}`, village, district, lat, lng, is_located: true };
}

export const VILLAGES = [
  buildVillage('Bulusan', 'Tembalang', -7.0595, 110.4478),
  buildVillage('Sekayu', 'Semarang Tengah', -6.9815, 110.4153),
  buildVillage('Sumurboto', 'Banyumanik', -7.0502, 110.4263),
  buildVillage('Tembalang', 'Tembalang', -7.0514, 110.4398),
];

/** Answers /geo/region and /geo/villages. Search and reverse geocoding then use the village list. */
export function stubRegion({ today = '2027-07-01', ...overrides }: Partial<Region> = {}): void {
  stubApi('get', '/geo/region', {
    code: '33.74',
    name: 'Kota Semarang',
    time_zone: 'Asia/Jakarta',
    today,
    now: `${today}T09:00:00+07:00`,
    bounds: { south: -7.1173, west: 110.2671, north: -6.9311, east: 110.5077 },
    districts: ['Banyumanik', 'Semarang Tengah', 'Tembalang'],
    emergency_number: '112',
    map_style_url: null,
    ...overrides,
  });
  stubApi('get', '/geo/villages', { items: VILLAGES, next_cursor: null });
}
