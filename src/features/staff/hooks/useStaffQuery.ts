import { useQuery } from '@tanstack/react-query';

import { fetchStaff } from '../services/staffService';

export const STAFF_QUERY_KEY = ['staff'];

/** Every staff account, by name. Admins only. */
export function useStaffQuery() {
  return useQuery({ queryKey: STAFF_QUERY_KEY, queryFn: fetchStaff });
}
