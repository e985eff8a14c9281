import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';

/** A list can hold thousands of items, so each press adds only this many. */
const PAGE_SIZE = 25;

type ExpandableListProps<Item> = {
  items: Item[];
  initialCount: number;
  renderItem: (item: Item) => ReactNode;
};

export function ExpandableList<Item>({
  items,
  initialCount,
  renderItem,
}: ExpandableListProps<Item>) {
  const { t } = useTranslation('summary');
  const [visibleCount, setVisibleCount] = useState(initialCount);
  const nextCount = Math.min(PAGE_SIZE, items.length - visibleCount);
  return (
    <View className="-mb-2">
      {items.slice(0, visibleCount).map(renderItem)}
      {nextCount > 0 && (
        <Button
          variant="text"
          label={t('showMore', { count: nextCount })}
          onPress={() => setVisibleCount(visibleCount + nextCount)}
          className="-ml-1 self-start"
        />
      )}
    </View>
  );
}
