import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import type { ColorName } from '@/theme/tokens';
import { formatPercent, formatSignedNumber } from '@/utils/numbers';

import type { ChartReading } from '../../utils/chartReadings';

type ReadingFiguresProps = { reading: ChartReading; deficitColor: ColorName };

export function ReadingFigures({ reading, deficitColor }: ReadingFiguresProps) {
  const { t } = useTranslation(['common', 'projects']);
  const { actualPct, plannedPct } = reading;
  const deviation = actualPct === undefined ? undefined : actualPct - plannedPct;

  return (
    <View aria-live="polite" className="flex-row flex-wrap justify-between gap-x-3 gap-y-2">
      <Figure
        label={t('progress.actual')}
        value={actualPct === undefined ? '—' : formatPercent(actualPct)}
      />
      <Figure label={t('progress.planned')} value={formatPercent(plannedPct)} />
      {deviation === undefined ? (
        <Figure label={t('progress.deviation')} value="—" />
      ) : (
        <Figure
          label={t('progress.deviation')}
          value={formatSignedNumber(deviation)}
          unit={t('progress.points', { value: '' })}
          color={deviation < 0 ? deficitColor : 'success'}
        />
      )}
    </View>
  );
}

type FigureProps = { label: string; value: string; unit?: string; color?: ColorName };

function Figure({ label, value, unit, color }: FigureProps) {
  return (
    <View accessible className="min-w-[28%]">
      <Text variant="caption" color="muted">
        {label}
      </Text>
      {/* Smaller than a title, so that three figures with two decimals fit a 360 px phone. */}
      <Text variant="title" color={color} style={{ fontSize: 22, lineHeight: 30 }}>
        {value}
        {unit ? (
          <Text variant="caption" weight="bold">
            {unit}
          </Text>
        ) : null}
      </Text>
    </View>
  );
}
