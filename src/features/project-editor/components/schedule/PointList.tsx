import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { SchedulePoint } from '@/features/projects/types';
import { formatDate } from '@/utils/dates';
import { formatPercent } from '@/utils/numbers';

import { normalizePoints, type DateRange } from '../../utils/schedule';
import { PointSheet } from './PointSheet';

const COLLAPSED_POINT_COUNT = 14;

type PointListProps = {
  points: SchedulePoint[];
  range: DateRange;
  /** The point that breaks a schedule rule. It shows even while the list is collapsed. */
  invalidIndex?: number;
  onChange: (points: SchedulePoint[]) => void;
};

export function PointList({ points, range, invalidIndex, onChange }: PointListProps) {
  const { t } = useTranslation('projectEditor');
  const [isExpanded, setIsExpanded] = useState(false);
  // `point` is absent while a new one is being added.
  const [sheet, setSheet] = useState<{ point?: SchedulePoint } | null>(null);
  const isCollapsed = !isExpanded && points.length > COLLAPSED_POINT_COUNT;
  const listOtherPoints = (point?: SchedulePoint) =>
    points.filter(({ date }) => date !== point?.date);

  return (
    <Card isPadded={false} className="mt-2">
      {points.map((point, index) =>
        isCollapsed && index >= COLLAPSED_POINT_COUNT && index !== invalidIndex ? null : (
          <PointRow
            key={point.date}
            point={point}
            isInvalid={index === invalidIndex}
            onEdit={() => setSheet({ point })}
            onRemove={() => onChange(listOtherPoints(point))}
          />
        ),
      )}
      <View className="flex-row flex-wrap justify-between gap-x-4 px-3">
        <Button
          variant="text"
          icon="add"
          label={t('schedule.addPoint')}
          onPress={() => setSheet({})}
        />
        {isCollapsed && (
          <Button
            variant="text"
            label={t('schedule.showAll', { count: points.length })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </View>
      {sheet && (
        <PointSheet
          point={sheet.point}
          range={range}
          takenDates={listOtherPoints(sheet.point).map(({ date }) => date)}
          onSubmit={(point) => {
            onChange(normalizePoints([...listOtherPoints(sheet.point), point]));
            setIsExpanded(true);
            setSheet(null);
          }}
          onClose={() => setSheet(null)}
        />
      )}
    </Card>
  );
}

type PointRowProps = {
  point: SchedulePoint;
  isInvalid: boolean;
  onEdit: () => void;
  onRemove: () => void;
};

function PointRow({ point, isInvalid, onEdit, onRemove }: PointRowProps) {
  const { t } = useTranslation('projectEditor');
  const date = formatDate(point.date);
  const plannedPct = formatPercent(point.planned_pct);
  const color = isInvalid ? 'danger' : 'foreground';
  return (
    <View className="flex-row items-center border-b border-border pr-1">
      <Touchable
        aria-label={`${date}, ${plannedPct}`}
        accessibilityHint={t('schedule.editPoint')}
        onPress={onEdit}
        className="min-h-11 flex-1 flex-row items-center gap-2 pl-4 pr-2"
      >
        {isInvalid && <Icon name="alert-circle" size={16} color="danger" />}
        <Text color={color} className="flex-1">
          {date}
        </Text>
        <Text variant="label" color={color}>
          {plannedPct}
        </Text>
        <Icon name="pencil" size={14} color="muted" />
      </Touchable>
      <IconButton
        icon="close"
        color="muted"
        label={t('schedule.removePoint', { date })}
        onPress={onRemove}
      />
    </View>
  );
}
