import { useEffect, useState } from 'react';

import { useScreenParams, useSetScreenParams } from '@/navigation/hooks';

import { REPORT_CATEGORIES, STATUS_FILTERS, TRIAGE_SORTS } from '../reportStyles';
import type { TriageFilters } from '../types';

const SEARCH_DELAY_MS = 250;
/** The server matches a word from its third letter, and a number at any length. */
const SEARCHABLE_TEXT = /\d|\S{3}/;

/** The filters live in the URL, where any value can be typed, and the search text in state. */
export function useTriageFilters() {
  const params = useScreenParams<'Reports'>() ?? {};
  const setParams = useSetScreenParams<'Reports'>();
  const [searchText, setSearchText] = useState('');
  const [q, setQuery] = useState<string>();

  useEffect(() => {
    const query = SEARCHABLE_TEXT.test(searchText) ? searchText.trim() : undefined;
    const timer = setTimeout(() => setQuery(query), SEARCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [searchText]);

  const filters: TriageFilters = {
    q,
    status: STATUS_FILTERS.find((status) => status === params.status),
    category: REPORT_CATEGORIES.find((category) => category === params.category),
    district: params.district,
    sort: TRIAGE_SORTS.find((sort) => sort === params.sort),
  };

  function clearFilters() {
    setSearchText('');
    setQuery(undefined);
    setParams({ status: undefined, category: undefined, district: undefined });
  }

  return {
    filters,
    isFiltered: Boolean(q ?? filters.status ?? filters.category ?? filters.district),
    setFilters: setParams,
    clearFilters,
    searchText,
    setSearchText,
  };
}

export type TriageFilterState = ReturnType<typeof useTriageFilters>;
