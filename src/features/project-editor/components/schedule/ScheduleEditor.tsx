import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Field } from '@/components/form/Field';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { LineChart } from '@/features/projects/components/chart/LineChart';
import type { SchedulePoint } from '@/features/projects/types';
import { toChartPoints } from '@/features/projects/utils/chartReadings';
import { getFieldErrorMessage } from '@/i18n/errorMessages';
import { useTheme } from '@/theme/useTheme';

import {
  findScheduleViolation,
  fitPoints,
  isValidRange,
  resolvePoints,
  SCHEDULE_KINDS,
  type DateRange,
  type ScheduleDraft,
} from '../../utils/schedule';
import { PasteSheet } from './PasteSheet';
import { PointList } from './PointList';

type ScheduleEditorProps = {
  draft: ScheduleDraft;
  range: DateRange;
  error?: string;
  onChange: (draft: ScheduleDraft) => void;
  onPaste: (points: SchedulePoint[]) => void;
};

export function ScheduleEditor({ draft, range, error, onChange, onPaste }: ScheduleEditorProps) {
  const { t } = useTranslation(['projectEditor', 'projects', 'common']);
  const { colors } = useTheme();
  const [isPasteSheetVisible, setIsPasteSheetVisible] = useState(false);
  const points = resolvePoints(draft, range);
  const isCustom = draft.kind === 'custom';
  const violation = isValidRange(range) ? findScheduleViolation(points, range) : undefined;
  const canFitPoints = violation && !findScheduleViolation(fitPoints(points, range), range);

  const setCustomPoints = (newPoints: SchedulePoint[]) =>
    onChange({ kind: 'custom', points: newPoints });

  function changeKind(kind: ScheduleDraft['kind']) {
    // Custom points survive a look at a preset. With none yet, they start from the preset.
    if (kind === 'custom' && draft.points.length === 0) setCustomPoints(points);
    else onChange({ ...draft, kind });
  }

  return (
    <View className="gap-1">
      <Field
        label={t('projects:fields.schedule')}
        hint={t(`schedule.hints.${draft.kind}`)}
        error={error ?? (violation && getFieldErrorMessage(violation))}
      >
        <SegmentedControl
          label={t('projects:fields.schedule')}
          options={SCHEDULE_KINDS.map((value) => ({ value, label: t(`schedule.kinds.${value}`) }))}
          value={draft.kind}
          onChange={changeKind}
        />
        <Card className="my-1 py-3">
          {points.length > 0 ? (
            <LineChart
              label={t('schedule.preview')}
              height={160}
              series={[
                {
                  kind: 'planned',
                  label: t('common:progress.planned'),
                  color: colors.foreground,
                  points: toChartPoints(points),
                },
              ]}
            />
          ) : (
            <Text variant="caption" color="muted" className="py-6 text-center">
              {t(isCustom ? 'schedule.needsPoints' : 'schedule.needsDates')}
            </Text>
          )}
        </Card>
      </Field>
      {canFitPoints && (
        <Button
          variant="secondary"
          icon="resize"
          label={t('schedule.fitToDates')}
          onPress={() => setCustomPoints(fitPoints(points, range))}
          className="mt-2"
        />
      )}
      {isCustom && (
        <PointList
          points={points}
          range={range}
          invalidIndex={violation?.index}
          onChange={setCustomPoints}
        />
      )}
      <View className="-mx-1 flex-row flex-wrap gap-x-4">
        {!isCustom && points.length > 0 && (
          <Button
            variant="text"
            icon="create-outline"
            label={t('schedule.editPoints')}
            onPress={() => setCustomPoints(points)}
          />
        )}
        <Button
          variant="text"
          icon="clipboard-outline"
          label={t('schedule.paste')}
          onPress={() => setIsPasteSheetVisible(true)}
        />
      </View>
      <PasteSheet
        isVisible={isPasteSheetVisible}
        onSubmit={onPaste}
        onClose={() => setIsPasteSheetVisible(false)}
      />
    </View>
  );
}
