import { useMutation, useQueryClient } from '@tanstack/react-query';

import type { Schema } from '@/api/types';
import { updateProfile } from '@/session/sessionStore';

import { createStaff, resetStaffPassword, updateStaff } from '../services/staffService';
import { STAFF_QUERY_KEY } from './useStaffQuery';

function useInvalidateStaff() {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: STAFF_QUERY_KEY });
}

export function useCreateStaff() {
  return useMutation({ mutationFn: createStaff, onSuccess: useInvalidateStaff() });
}

export function useUpdateStaff(staffId: string) {
  const invalidateStaff = useInvalidateStaff();
  return useMutation({
    mutationFn: (update: Schema<'StaffUpdate'>) => updateStaff(staffId, update),
    onSuccess: (member) => {
      // Takes effect only when admins edit their own account.
      updateProfile(member);
      return invalidateStaff();
    },
  });
}

export function useResetStaffPassword(staffId: string) {
  return useMutation({
    mutationFn: () => resetStaffPassword(staffId),
    onSuccess: useInvalidateStaff(),
  });
}
