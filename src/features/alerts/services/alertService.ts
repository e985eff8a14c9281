import { apiClient } from '@/api/client';
import type { Schema } from '@/api/types';

export type Alert = Schema<'AlertPublic'>;
export type AlertPage = Schema<'AlertPage'>;

export async function fetchAlerts(cursor: string | null) {
  return (await apiClient.get<AlertPage>('/alerts', { params: { cursor } })).data;
}

export async function markAlertRead(alertId: string): Promise<void> {
  await apiClient.patch(`/alerts/${alertId}`, { read: true } satisfies Schema<'AlertUpdate'>);
}

export async function markAllAlertsRead(): Promise<void> {
  await apiClient.post('/alerts/read-all');
}

export async function registerDevice(registration: Schema<'DeviceRegistration'>): Promise<void> {
  await apiClient.post('/devices', registration);
}
