import { buildProfile } from '@/testing/session';
import { stubApi } from '@/testing/stubApi';

import type { ReportDetail } from '../types';

const CREATED_AT = '2027-06-25T03:00:00Z';

/** A submitted report by the default test profile. It also serves as a list entry. */
export function buildReport(overrides: Partial<ReportDetail> = {}): ReportDetail {
  return {
    id: 'report-1',
    ticket_number: 987,
    author_id: buildProfile().id,
    author_name: 'Siti Rahayu',
    category: 'road',
    description: 'Lubang dalam di depan pasar',
    lat: -7.0502,
    lng: 110.4263,
    address: 'Jl. Ngesrep 12',
    district: 'Banyumanik',
    photo_paths: ['/files/reports/1.jpg?signature=a'],
    thumb_paths: ['/files/reports/1.thumb.jpg?signature=b'],
    status: 'submitted',
    staff_note: null,
    duplicate_of_id: null,
    affected_count: null,
    unread: false,
    recorded_at: CREATED_AT,
    created_at: CREATED_AT,
    updated_at: CREATED_AT,
    timeline: [{ status: 'submitted', note: null, author_name: null, created_at: CREATED_AT }],
    linked_reports: [],
    ...overrides,
  };
}

export function stubOwnReports(items: ReportDetail[]) {
  const unreadCount = items.filter(({ unread }) => unread).length;
  return stubApi('get', '/reports', { items, next_cursor: null, unread_count: unreadCount });
}
