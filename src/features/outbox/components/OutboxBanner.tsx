import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useHasPausedItems, usePendingItems } from '@/offline';
import { useSession } from '@/session/useSession';

/** The screens on which the user is already dealing with the items. */
const EXCLUDED_ROUTE_NAMES = ['Outbox', 'SignIn', 'ProgressUpdate', 'NewReport'];

/** Points to the outbox while something in it will not send without the user. */
export function OutboxBanner() {
  const { t } = useTranslation('outbox');
  const navigation = useNavigation();
  const route = useRoute();
  const { isSignedIn } = useSession();
  const isPaused = useHasPausedItems() && !isSignedIn;
  const failedCount = usePendingItems().filter(({ status }) => status === 'failed').length;

  if ((failedCount === 0 && !isPaused) || EXCLUDED_ROUTE_NAMES.includes(route.name)) return null;
  return (
    <Touchable
      onPress={() => navigation.navigate('Outbox')}
      className="min-h-11 flex-row items-center justify-center gap-2 bg-warning/15 px-4 py-1.5"
    >
      <Icon name="alert-circle" size={16} color="warning" />
      <Text variant="caption" weight="semibold" className="shrink">
        {isPaused ? t('banner.paused') : t('banner.failed', { count: failedCount })}
      </Text>
      <Icon name="chevron-forward" size={14} color="muted" />
    </Touchable>
  );
}
