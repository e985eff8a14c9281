import type { Schema } from '@/api/types';
import type { IconName } from '@/components/Icon';

import type { ColorName } from './tokens';

export type ProjectStatus = Schema<'ProjectStatus'>;

type StatusStyle = { color: ColorName; pinColor: ColorName; icon: IconName };

export const statusStyles: Record<ProjectStatus, StatusStyle> = {
  late: { color: 'danger', pinColor: 'pin-late', icon: 'alert' },
  problematic: { color: 'warning', pinColor: 'pin-problematic', icon: 'flag' },
  near_deadline: { color: 'caution', pinColor: 'pin-near-deadline', icon: 'time' },
  on_track: { color: 'success', pinColor: 'pin-on-track', icon: 'trending-up' },
  completed: { color: 'info', pinColor: 'pin-completed', icon: 'checkmark' },
};

/** Most urgent first. */
export const PROJECT_STATUSES = Object.keys(statusStyles) as ProjectStatus[];
