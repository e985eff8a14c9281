import type { IconName } from '@/components/Icon';
import { useSession } from '@/session/useSession';

import { screens } from './screens';
import type { StackName, TabName } from './types';

export const tabIcons: Record<TabName, { active: IconName; inactive: IconName }> = {
  Map: { active: 'map', inactive: 'map-outline' },
  Projects: { active: 'construct', inactive: 'construct-outline' },
  Reports: { active: 'megaphone', inactive: 'megaphone-outline' },
  Alerts: { active: 'notifications', inactive: 'notifications-outline' },
  Account: { active: 'person', inactive: 'person-outline' },
};

export const TAB_NAMES = Object.keys(tabIcons) as TabName[];
export const STACK_NAMES = Object.keys(screens).filter(
  (name) => !(name in tabIcons),
) as StackName[];

export function useVisibleTabNames(): TabName[] {
  const { isStaff } = useSession();
  return TAB_NAMES.filter((name) => screens[name].access !== 'staff' || isStaff);
}
