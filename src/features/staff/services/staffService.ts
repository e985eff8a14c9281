import { apiClient } from '@/api/client';
import type { Schema } from '@/api/types';

export type StaffMember = Schema<'StaffPublic'>;
export type StaffCredentials = Schema<'StaffCredentials'>;

export async function fetchStaff() {
  return (await apiClient.get<Schema<'StaffList'>>('/staff')).data.items;
}

export async function createStaff(staff: Schema<'StaffCreate'>) {
  return (await apiClient.post<StaffCredentials>('/staff', staff)).data;
}

export async function updateStaff(staffId: string, update: Schema<'StaffUpdate'>) {
  return (await apiClient.patch<StaffMember>(`/staff/${staffId}`, update)).data;
}

export async function resetStaffPassword(staffId: string) {
  return (await apiClient.post<StaffCredentials>(`/staff/${staffId}/password-reset`)).data;
}
