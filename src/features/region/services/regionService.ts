import type { FeatureCollection } from 'geojson';

import { apiClient } from '@/api/client';
import type { Schema } from '@/api/types';

export type Region = Schema<'RegionPublic'>;
export type Village = Schema<'VillagePublic'>;
export type GeocodeResult = Schema<'GeocodeResult'>;
export type BaseMapLayer = Schema<'BaseMapProperties'>['layer'];

export async function fetchRegion(): Promise<Region> {
  return (await apiClient.get<Region>('/geo/region')).data;
}

export async function fetchVillages(): Promise<Village[]> {
  return (await apiClient.get<Schema<'VillageList'>>('/geo/villages')).data.items;
}

export async function fetchBaseMap(): Promise<FeatureCollection> {
  return (await apiClient.get<FeatureCollection>('/geo/base-map')).data;
}

export async function searchAddresses(query: string): Promise<GeocodeResult[]> {
  const params = { q: query };
  return (await apiClient.get<Schema<'GeocodeResultList'>>('/geo/search', { params })).data.items;
}

export async function reverseGeocode(point: { lat: number; lng: number }): Promise<GeocodeResult> {
  const params = { lat: point.lat, lng: point.lng };
  return (await apiClient.get<GeocodeResult>('/geo/reverse', { params })).data;
}
