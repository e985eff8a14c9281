import type { Village } from '../services/regionService';

const ADMINISTRATIVE_WORDS = /\b(kel|kelurahan|desa|ds|kec|kecamatan)\b/g;

function normalizeName(text: string): string {
  return text
    .toLowerCase()
    .replace(ADMINISTRATIVE_WORDS, '')
    .replace(/[^a-z0-9]/g, '');
}

/** Search without a connection. Unlike the server's, it does not correct misspellings. */
export function searchVillages(villages: readonly Village[], query: string): Village[] {
  const normalizedQuery = normalizeName(query);
  if (!normalizedQuery) return [];
  return villages
    .map((village) => ({
      village,
      offset: normalizeName(village.address).indexOf(normalizedQuery),
    }))
    .filter(({ offset }) => offset >= 0)
    .sort((first, second) => Math.sign(first.offset) - Math.sign(second.offset))
    .map(({ village }) => village);
}

export function findNearestVillage(
  villages: readonly Village[],
  point: { lat: number; lng: number },
): Village | undefined {
  const getDistance = ({ lat, lng }: Village) => Math.hypot(lat - point.lat, lng - point.lng);
  return villages
    .filter((village) => village.is_located)
    .sort((first, second) => getDistance(first) - getDistance(second))[0];
}
