import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schema } from '@/api/types';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { formatDate } from '@/utils/dates';
import { formatPercent, formatSignedNumber } from '@/utils/numbers';

import type { ProjectDetail } from '../../types';

const INITIAL_UPDATE_COUNT = 10;

export function UpdateHistory({ updates, today }: Pick<ProjectDetail, 'updates' | 'today'>) {
  const { t } = useTranslation('projects');
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleUpdates = isExpanded ? updates : updates.slice(0, INITIAL_UPDATE_COUNT);

  if (updates.length === 0) {
    return (
      <EmptyState
        illustration="hardHat"
        title={t('updates.emptyTitle')}
        message={t('updates.emptyMessage')}
      />
    );
  }
  return (
    <>
      {visibleUpdates.map((update, index) => (
        <UpdateCard
          key={update.id}
          update={update}
          previousPct={updates[index + 1]?.actual_pct}
          isToday={update.date === today}
        />
      ))}
      {visibleUpdates.length < updates.length && (
        <Button
          variant="secondary"
          label={t('updates.showAll', { count: updates.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}

type UpdateCardProps = {
  update: Schema<'ProgressUpdatePublic'>;
  previousPct: number | undefined;
  isToday: boolean;
};

function UpdateCard({ update, previousPct, isToday }: UpdateCardProps) {
  const { t } = useTranslation('projects');
  const gain = update.actual_pct - (previousPct ?? update.actual_pct);
  const date = formatDate(update.date);
  return (
    <Card accessible className="gap-1.5">
      <View className="flex-row flex-wrap items-baseline gap-x-1.5">
        <Text variant="cardTitle">{formatPercent(update.actual_pct)}</Text>
        {gain !== 0 && (
          <Text weight="bold" color={gain > 0 ? 'success' : 'danger'}>
            {formatSignedNumber(gain)}
          </Text>
        )}
        <Text variant="caption" color="muted" className="grow text-right">
          {isToday ? t('updates.today', { date }) : date}
        </Text>
      </View>
      {update.note ? <Text color="muted">{update.note}</Text> : null}
      {update.author_name ? (
        <View className="flex-row items-center gap-1.5">
          <Icon name="person-outline" size={13} color="muted" />
          <Text variant="caption" color="muted" className="shrink">
            {update.author_name}
          </Text>
        </View>
      ) : null}
    </Card>
  );
}
