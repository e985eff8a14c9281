import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { formatNumber } from '@/utils/numbers';

const COUNT_STYLES = [
  { action: 'create', color: 'success' },
  { action: 'update', color: 'info' },
  { action: 'unchanged', color: 'foreground' },
  { action: 'refuse', color: 'danger' },
] as const;

type RowCountsProps = Record<(typeof COUNT_STYLES)[number]['action'], number>;

export function RowCounts(counts: RowCountsProps) {
  const { t } = useTranslation('imports');
  return (
    <Card className="flex-row flex-wrap justify-around gap-3">
      {COUNT_STYLES.map(({ action, color }) => {
        const count = formatNumber(counts[action]);
        const label = t(`actions.${action}`);
        return (
          <View
            key={action}
            accessible
            role="group"
            aria-label={`${label}: ${count}`}
            className="items-center"
          >
            <Text variant="title" color={counts[action] ? color : 'muted'}>
              {count}
            </Text>
            <Text variant="small" color="muted">
              {label}
            </Text>
          </View>
        );
      })}
    </Card>
  );
}
