import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CountBadge } from '@/components/CountBadge';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useUnreadAlertCount } from '@/features/alerts/hooks/useAlertsQuery';
import { useUnreadReportCount } from '@/features/reports/hooks/useOwnReportsQuery';

import { tabIcons } from './tabs';
import type { TabName } from './types';

type TabButtonProps = {
  name: TabName;
  isSelected: boolean;
  onPress: () => void;
  className?: string;
};

export function TabButton({ name, isSelected, onPress, className }: TabButtonProps) {
  const { t } = useTranslation();
  const unreadCounts: Partial<Record<TabName, number>> = {
    Alerts: useUnreadAlertCount(),
    Reports: useUnreadReportCount(),
  };
  const unreadCount = unreadCounts[name] ?? 0;
  const label = t(`tabs.${name}`);
  const color = isSelected ? 'accent-text' : 'muted';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={unreadCount > 0 ? t('navigation.unread', { label, unreadCount }) : label}
      onPress={onPress}
      className={clsx('items-center justify-center gap-0.5 rounded-control py-2', className)}
    >
      <View>
        <Icon name={tabIcons[name][isSelected ? 'active' : 'inactive']} size={24} color={color} />
        <CountBadge count={unreadCount} className="absolute -top-1 left-3.5" />
      </View>
      <Text
        variant="small"
        weight={isSelected ? 'semibold' : 'regular'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </Text>
    </Touchable>
  );
}
