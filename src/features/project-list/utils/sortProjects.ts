import type { ProjectSummary } from '../services/projectListService';

export const PROJECT_SORTS = ['deviation', 'end_date'] as const;
export type ProjectSort = (typeof PROJECT_SORTS)[number];

function compareEndDates(first: ProjectSummary, second: ProjectSummary): number {
  return Number(first.end_date > second.end_date) - Number(first.end_date < second.end_date);
}

/**
 * Puts the most urgent project first. Completed projects follow the others, newest first: years of
 * finished work would otherwise lead the list by end date. Ties keep the server's order, by name.
 */
export function sortProjects(projects: ProjectSummary[], sort: ProjectSort): ProjectSummary[] {
  const ongoing = projects.filter(({ status }) => status !== 'completed');
  const completed = projects.filter(({ status }) => status === 'completed');
  ongoing.sort(
    sort === 'deviation' ? (first, second) => first.deviation - second.deviation : compareEndDates,
  );
  completed.sort((first, second) => compareEndDates(second, first));
  return ongoing.concat(completed);
}
