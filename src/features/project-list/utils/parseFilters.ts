import { PROJECT_STATUSES, type ProjectStatus } from '@/theme/statusStyles';

import type { ProjectListParams } from '../screens';
import type { ProjectCategory } from '../services/projectListService';
import { PROJECT_SORTS, type ProjectSort } from './sortProjects';

export const PROJECT_CATEGORIES: ProjectCategory[] = [
  'road',
  'bridge',
  'building',
  'drainage',
  'irrigation',
  'other',
];

export interface ProjectFilters {
  status?: ProjectStatus;
  category?: ProjectCategory;
  district?: string;
  year?: number;
  scope?: string;
  sort?: ProjectSort;
}

/** Route params can come from a typed URL, so a value that is not known is ignored. */
export function parseFilters(params: ProjectListParams['Projects'] = {}): ProjectFilters {
  return {
    status: PROJECT_STATUSES.find((status) => status === params.status),
    category: PROJECT_CATEGORIES.find((category) => category === params.category),
    district: params.district || undefined,
    year: params.year || undefined,
    scope: params.scope,
    sort: PROJECT_SORTS.find((sort) => sort === params.sort),
  };
}
