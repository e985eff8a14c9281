import type { IconName } from '@/components/Icon';
import type { ColorName } from '@/theme/tokens';

import type { ReportCategory, ReportStatus } from './types';

export const reportStatusStyles: Record<ReportStatus, { color: ColorName; icon: IconName }> = {
  submitted: { color: 'info', icon: 'paper-plane' },
  in_review: { color: 'warning', icon: 'eye' },
  in_progress: { color: 'caution', icon: 'hammer' },
  resolved: { color: 'success', icon: 'checkmark' },
  rejected: { color: 'muted', icon: 'close' },
};

export const categoryIcons: Record<ReportCategory, { active: IconName; inactive: IconName }> = {
  road: { active: 'car', inactive: 'car-outline' },
  bridge: { active: 'git-commit', inactive: 'git-commit-outline' },
  flood: { active: 'rainy', inactive: 'rainy-outline' },
  drainage: { active: 'water', inactive: 'water-outline' },
  streetlight: { active: 'bulb', inactive: 'bulb-outline' },
  other: { active: 'ellipsis-horizontal', inactive: 'ellipsis-horizontal-outline' },
};

export const REPORT_STATUSES = Object.keys(reportStatusStyles) as ReportStatus[];
export const REPORT_CATEGORIES = Object.keys(categoryIcons) as ReportCategory[];
export const STATUS_FILTERS = ['open', ...REPORT_STATUSES] as const;
export const TRIAGE_SORTS = ['newest', 'oldest', 'affected'] as const;

/** The usual path of a report, in order. */
export const PROGRESS_STEPS: ReportStatus[] = ['submitted', 'in_review', 'in_progress', 'resolved'];

export function isOpenStatus(status: ReportStatus): boolean {
  return status !== 'resolved' && status !== 'rejected';
}
