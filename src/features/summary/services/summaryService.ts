import { apiClient } from '@/api/client';
import type { Schema } from '@/api/types';

/** With no `year`, the server chooses the one with the most unfinished projects. */
export async function fetchSummary(year: number | undefined): Promise<Schema<'YearSummary'>> {
  return (await apiClient.get<Schema<'YearSummary'>>('/summary', { params: { year } })).data;
}

/** Covers every year: last year's unfinished contracts are often the most urgent. */
export async function fetchAttentionItems(): Promise<Schema<'AttentionItem'>[]> {
  return (await apiClient.get<Schema<'AttentionList'>>('/summary/attention')).data.items;
}
