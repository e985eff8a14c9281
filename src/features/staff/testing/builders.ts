import { buildProfile } from '@/testing/session';

import type { StaffMember } from '../services/staffService';

export function buildStaffMember(overrides: Partial<StaffMember> = {}): StaffMember {
  return {
    ...buildProfile({
      id: 'staff-1',
      role: 'supervisor',
      display_name: 'Budi Santoso',
      email: 'budi@example.go.id',
    }),
    active: true,
    ...overrides,
  };
}
