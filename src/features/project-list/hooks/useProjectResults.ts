import { useMemo } from 'react';

import type { ProjectStatus } from '@/theme/statusStyles';

import type { ProjectSummary } from '../services/projectListService';
import {
  countByStatus,
  filterByStatus,
  filterProjects,
  type ProjectCriteria,
} from '../utils/filterProjects';
import { type ProjectSort, sortProjects } from '../utils/sortProjects';
import { useProjectsQuery } from './useProjectsQuery';

const NO_PROJECTS: ProjectSummary[] = [];

interface ProjectSelection extends ProjectCriteria {
  status?: ProjectStatus;
  sort?: ProjectSort;
}

/** The matching projects in order, and how many each status chip would show. */
export function useProjectResults({
  status,
  sort = 'deviation',
  searchText,
  category,
  district,
  year,
  isInScope,
}: ProjectSelection) {
  const query = useProjectsQuery();
  const allProjects = query.data ?? NO_PROJECTS;

  // Each step is cached, so that neither a keystroke nor a change of order sorts again.
  const sorted = useMemo(
    () => ({
      deviation: sortProjects(allProjects, 'deviation'),
      end_date: sortProjects(allProjects, 'end_date'),
    }),
    [allProjects],
  )[sort];
  const matches = useMemo(
    () => filterProjects(sorted, { searchText, category, district, year, isInScope }),
    [sorted, searchText, category, district, year, isInScope],
  );
  const statusCounts = useMemo(() => countByStatus(matches), [matches]);
  const projects = useMemo(() => filterByStatus(matches, status), [matches, status]);

  return { query, allProjects, projects, statusCounts };
}
