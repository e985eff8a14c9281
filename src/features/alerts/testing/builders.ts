import type { Alert, AlertPage } from '../services/alertService';

export function buildAlert(overrides: Partial<Alert> = {}): Alert {
  return {
    id: 'alert-1',
    recipient_id: 'profile-1',
    kind: 'project_late',
    target_id: 'target-1',
    subject: 'Jembatan Kali Garang',
    read: false,
    created_at: '2027-01-01T00:00:00Z',
    ...overrides,
  };
}

export function buildAlertPage(items: Alert[]): AlertPage {
  return { items, next_cursor: null, unread_count: items.filter((alert) => !alert.read).length };
}
