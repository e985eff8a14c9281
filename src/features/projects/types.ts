import type { Schema } from '@/api/types';

export type ProjectDetail = Schema<'ProjectDetail'>;
export type SchedulePoint = Schema<'SchedulePointPublic'>;
export type ProjectChange = ProjectDetail['changes'][number];
export type AuditEntry = Schema<'AuditEntry'>;
