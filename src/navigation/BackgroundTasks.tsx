import { useProfileSync } from '@/features/account/hooks/useProfileSync';
import { useSessionExpiryToast } from '@/features/account/hooks/useSessionExpiryToast';
import { useResumeSignOuts } from '@/features/account/hooks/useSignOut';
import { usePushNotifications } from '@/features/alerts/hooks/usePushNotifications';
import { useReopenInterruptedForm } from '@/features/media/hooks/useReopenInterruptedForm';
import { useSentItemToasts } from '@/features/outbox/hooks/useSentItemToasts';
import { usePrefetchAssignedProjects } from '@/features/progress/hooks/usePrefetchAssignedProjects';
import { useVillagesQuery } from '@/features/region/hooks/useVillagesQuery';

/** Work that runs on every screen. It is a leaf, so its updates render nothing else. */
export function BackgroundTasks() {
  useProfileSync();
  useSessionExpiryToast();
  useResumeSignOuts();
  usePushNotifications();
  useSentItemToasts();
  useReopenInterruptedForm();
  // These two fill the cache before someone needs it with no signal.
  usePrefetchAssignedProjects();
  useVillagesQuery();
  return null;
}
