import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProjectSummary } from '@/features/project-list/services/projectListService';
import { PROJECT_STATUSES } from '@/theme/statusStyles';

import type { MapPin } from '../types';

export function useProjectPins(projects: ProjectSummary[]): MapPin[] {
  const { t } = useTranslation();
  return useMemo(() => {
    // Five translations, not one for each of 6,000 projects.
    const labels = new Map(PROJECT_STATUSES.map((status) => [status, t(`status.${status}`)]));
    return projects.map(({ id, lat, lng, status, name }) => ({
      id,
      lat,
      lng,
      status,
      label: `${name}, ${labels.get(status)}`,
    }));
  }, [projects, t]);
}
