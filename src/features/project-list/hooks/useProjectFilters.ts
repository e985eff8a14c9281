import { useCallback, useEffect, useRef, useState } from 'react';

import { useScreenParams, useSetScreenParams } from '@/navigation/hooks';

import { parseFilters, type ProjectFilters } from '../utils/parseFilters';

// New params render every navigator again, so they follow after the list has been drawn.
const PARAMS_DELAY_MS = 250;

/** Filters are mirrored in the route's params, so a link can preset them and a reload keeps them. */
export function useProjectFilters() {
  const params = useScreenParams<'Projects'>();
  const setParams = useSetScreenParams<'Projects'>();
  const [filters, setFilters] = useState(() => parseFilters(params));
  const [searchText, setSearchText] = useState('');
  const isOwnChangeRef = useRef(true);

  useEffect(() => {
    if (!isOwnChangeRef.current) {
      setFilters(parseFilters(params));
      // A link, such as a figure in Summary, promises a count that old search text would reduce.
      setSearchText('');
    }
    isOwnChangeRef.current = false;
  }, [params]);

  useEffect(() => {
    if (JSON.stringify(filters) === JSON.stringify(parseFilters(params))) return;
    const timer = setTimeout(() => {
      isOwnChangeRef.current = true;
      setParams(filters);
    }, PARAMS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [filters, params, setParams]);

  const changeFilters = useCallback(
    (changes: ProjectFilters) => setFilters((current) => ({ ...current, ...changes })),
    [],
  );

  function clearFilters() {
    setSearchText('');
    setFilters(({ sort }) => parseFilters({ sort }));
  }

  return { filters, searchText, setSearchText, changeFilters, clearFilters };
}
