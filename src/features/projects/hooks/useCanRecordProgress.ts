import { useSession } from '@/session/useSession';

import type { ProjectDetail } from '../types';

/** True for admins and assigned supervisors. It only shows controls; the server decides. */
export function useCanRecordProgress(
  project: Pick<ProjectDetail, 'supervisor_ids'> | undefined,
): boolean {
  const { profile, isAdmin } = useSession();
  if (!profile || !project) return false;
  return isAdmin || project.supervisor_ids.includes(profile.id);
}
