import { PROJECT_STATUSES, type ProjectStatus } from '@/theme/statusStyles';

import type { ProjectCategory, ProjectSummary } from '../services/projectListService';

export type StatusCounts = Record<ProjectStatus | 'all', number>;

export interface ProjectCriteria {
  searchText?: string;
  category?: ProjectCategory;
  district?: string;
  year?: number;
  /** Narrows the list to the user's own projects, such as those assigned to them. */
  isInScope?: (project: ProjectSummary) => boolean;
}

/** Late outranks a problem flag, but such a project still counts as problematic. */
export function isLateAndFlagged(project: ProjectSummary): boolean {
  return project.status === 'late' && project.problem_flag;
}

function matchesStatus(project: ProjectSummary, status: ProjectStatus): boolean {
  return project.status === status || (status === 'problematic' && isLateAndFlagged(project));
}

export function filterByStatus(
  projects: ProjectSummary[],
  status: ProjectStatus | undefined,
): ProjectSummary[] {
  return status ? projects.filter((project) => matchesStatus(project, status)) : projects;
}

export function countByStatus(projects: ProjectSummary[]): StatusCounts {
  const entries = PROJECT_STATUSES.map((status) => [
    status,
    filterByStatus(projects, status).length,
  ]);
  return { ...Object.fromEntries(entries), all: projects.length };
}

/** Each word of `searchText` must occur in the name, the contractor or the district. */
export function filterProjects(
  projects: ProjectSummary[],
  { searchText = '', category, district, year, isInScope }: ProjectCriteria,
): ProjectSummary[] {
  const words = searchText
    .toLowerCase()
    .split(/[\s.,]+/)
    .filter(Boolean);
  const matchesSearch = (project: ProjectSummary) => {
    const text = `${project.name} ${project.contractor} ${project.district ?? ''}`.toLowerCase();
    return words.every((word) => text.includes(word));
  };
  return projects.filter(
    (project) =>
      (!category || project.category === category) &&
      (!district || project.district === district) &&
      (!year || project.year === year) &&
      (!isInScope || isInScope(project)) &&
      (words.length === 0 || matchesSearch(project)),
  );
}
