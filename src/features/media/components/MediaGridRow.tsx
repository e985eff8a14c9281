import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { formatDate } from '@/utils/dates';
import { formatPercent } from '@/utils/numbers';

import type { GridRow } from '../buildGridRows';
import type { Media } from '../types';
import { MediaTile } from './MediaTile';

type MediaGridRowProps = { row: GridRow; columnCount: number; onOpen: (media: Media) => void };

export function MediaGridRow({ row, columnCount, onOpen }: MediaGridRowProps) {
  const { t } = useTranslation('media');
  if (row.type === 'heading') {
    return (
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3 px-4 pb-1.5 pt-3.5">
        <Text role="heading" variant="cardTitle">
          {formatDate(row.date, 'd MMMM yyyy')}
        </Text>
        {row.actualPct !== null && (
          <Text variant="caption" color="muted">
            {t('actualPct', { percent: formatPercent(row.actualPct) })}
          </Text>
        )}
      </View>
    );
  }
  return (
    <View className="flex-row px-[13px]">
      {row.items.map((media, columnIndex) => (
        // The list recycles rows, and a stable key lets it recycle their tiles too.
        <View key={columnIndex} className="p-[3px]" style={{ width: `${100 / columnCount}%` }}>
          <MediaTile media={media} onPress={() => onOpen(media)} />
        </View>
      ))}
    </View>
  );
}
