import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useTheme } from '@/theme/useTheme';
import { formatRelativeTime } from '@/utils/dates';

import type { Alert } from '../services/alertService';

const kindStyles = {
  project_late: { icon: 'alert', color: 'danger' },
  new_report: { icon: 'megaphone', color: 'info' },
} as const;

type AlertRowProps = { alert: Alert; onOpen: () => void; onMarkRead: () => void };

export function AlertRow({ alert, onOpen, onMarkRead }: AlertRowProps) {
  const { t } = useTranslation('alerts');
  const { getTint } = useTheme();
  const { icon, color: kindColor } = kindStyles[alert.kind];
  const color = alert.read ? 'muted' : kindColor;
  const kind = t(`kinds.${alert.kind}`);
  const age = formatRelativeTime(alert.created_at);

  return (
    <Card isPadded={false} className="mx-4 mb-2.5 flex-row">
      <Touchable
        aria-label={[!alert.read && t('unread'), kind, alert.subject, age]
          .filter(Boolean)
          .join(', ')}
        onPress={onOpen}
        className="flex-1 flex-row items-center gap-3 rounded-card p-3.5 web:hover:bg-foreground/5"
      >
        <View
          className="h-11 w-11 items-center justify-center rounded-full"
          style={{ backgroundColor: getTint(color) }}
        >
          <Icon name={icon} color={color} />
        </View>
        <View className="flex-1 gap-0.5">
          <Text variant="overline" color={color}>
            {kind}
          </Text>
          <Text weight={alert.read ? 'regular' : 'bold'} numberOfLines={2}>
            {alert.subject}
          </Text>
          <Text variant="caption" color="muted">
            {age}
          </Text>
        </View>
      </Touchable>
      {!alert.read && (
        <Touchable
          aria-label={t('markRead')}
          onPress={onMarkRead}
          className="w-11 items-center justify-center rounded-card web:hover:bg-foreground/5"
        >
          <View className="h-2.5 w-2.5 rounded-full bg-accent" />
        </Touchable>
      )}
    </Card>
  );
}
