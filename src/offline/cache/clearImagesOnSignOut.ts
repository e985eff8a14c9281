import { Image } from 'expo-image';

import { useSessionStore } from '@/session/sessionStore';
import { reportCrash } from '@/utils/crashReporting';

/** Report photos are private, and expo-image keeps them on disk. Returns the unsubscribe function. */
export function clearImagesOnSignOut(): () => void {
  return useSessionStore.subscribe(({ profile }, previous) => {
    if (previous.profile && previous.profile.id !== profile?.id) {
      Image.clearDiskCache().catch(reportCrash);
    }
  });
}
