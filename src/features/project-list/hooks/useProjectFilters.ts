import { useCallback, useEffect, useRef, useState } from 'react';

import { useScreenParams, useSetScreenParams } from '@/navigation/hooks';

import { parseFilters, type ProjectFilters } from '../utils/parseFilters';

/** Filters are the route's params, so a link can preset them and a reload keeps them. */
export function useProjectFilters() {
  const params = useScreenParams<'Projects'>();
  const setParams = useSetScreenParams<'Projects'>();
  const [searchText, setSearchText] = useState('');
  const isOwnChangeRef = useRef(false);

  // A link, such as a figure in Summary, promises a count that old search text would reduce.
  useEffect(() => {
    if (!isOwnChangeRef.current) setSearchText('');
    isOwnChangeRef.current = false;
  }, [params]);

  const changeFilters = useCallback(
    (changes: ProjectFilters) => {
      isOwnChangeRef.current = true;
      setParams(changes);
    },
    [setParams],
  );

  function clearFilters() {
    setSearchText('');
    changeFilters({
      status: undefined,
      category: undefined,
      district: undefined,
      year: undefined,
      scope: undefined,
    });
  }

  return { filters: parseFilters(params), searchText, setSearchText, changeFilters, clearFilters };
}
