import { apiClient } from '@/api/client';
import type { Schema } from '@/api/types';

/** With no `year`, the server chooses the latest one that has projects. */
export async function fetchSummary(year: number | undefined): Promise<Schema<'YearSummary'>> {
  return (await apiClient.get<Schema<'YearSummary'>>('/summary', { params: { year } })).data;
}

export async function fetchAttentionItems(year: number): Promise<Schema<'AttentionItem'>[]> {
  const response = await apiClient.get<Schema<'AttentionList'>>('/summary/attention', {
    params: { year },
  });
  return response.data.items;
}
