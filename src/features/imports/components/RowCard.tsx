import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Field } from '@/components/form/Field';
import { Icon } from '@/components/Icon';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';

import { formatValue } from '../formatValue';
import type { ImportRow, SkippedRow } from '../types';
import { OptionDateInput } from './OptionDateInput';

const actionStyles = {
  create: { icon: 'add', color: 'success' },
  update: { icon: 'pencil', color: 'info' },
  unchanged: { icon: 'checkmark', color: 'muted' },
  refuse: { icon: 'close', color: 'danger' },
} as const;

const SUMMARY_FIELDS = [
  'budget_ceiling',
  'contract_value',
  'start_date',
  'end_date',
  'actual_pct',
  'disbursed',
] as const;

type RowCardProps = {
  row: ImportRow;
  chosenCompletionDate?: string;
  onChangeCompletionDate: (date: string) => void;
};

export function RowCard({ row, chosenCompletionDate, onChangeCompletionDate }: RowCardProps) {
  const { t } = useTranslation('imports');
  const { values, errors, warnings } = row;
  const overline = [
    t('row.number', { number: row.row_number }),
    values.category && formatValue('category', values),
  ];
  const subtitle = [values.contract_number, values.contractor].filter(Boolean).join(' · ');

  return (
    <Card className="gap-2.5">
      <View className="gap-1">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="overline">{overline.filter(Boolean).join(' · ')}</Text>
          <Pill label={t(`actions.${row.action}`)} {...actionStyles[row.action]} />
        </View>
        <Text variant="cardTitle" color={values.name ? 'foreground' : 'muted'}>
          {values.name ?? t('row.unnamed')}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {row.project_id ? <ChangedValues row={row} /> : <NewValues row={row} />}
      {errors.length + warnings.length > 0 && (
        <View className="gap-1.5 border-t border-border pt-2.5">
          {errors.map(({ message }) => (
            <Problem key={message} isError message={message} />
          ))}
          {warnings.map(({ message }) => (
            <Problem key={message} message={message} />
          ))}
        </View>
      )}
      {row.completion_date && (
        <Field label={t('row.completionDate')} className="max-w-sm">
          <OptionDateInput
            key={row.row_number}
            label={t('row.completionDateOfRow', { number: row.row_number })}
            value={chosenCompletionDate ?? row.completion_date}
            onChange={onChangeCompletionDate}
          />
        </Field>
      )}
    </Card>
  );
}

function NewValues({ row }: { row: ImportRow }) {
  const { t } = useTranslation('imports');
  return (
    <View className="flex-row flex-wrap gap-y-2">
      {SUMMARY_FIELDS.map((field) => (
        <View key={field} className="w-1/2 pr-2 md:w-1/3">
          <Text variant="small" color="muted">
            {t(`fields.${field}`)}
          </Text>
          <Text variant="caption" weight="semibold">
            {formatValue(field, row.values)}
          </Text>
        </View>
      ))}
    </View>
  );
}

function ChangedValues({ row }: { row: ImportRow }) {
  const { t } = useTranslation('imports');
  const changes = row.changed_fields.map((field) => {
    const label = t(`fields.${field}`);
    const oldValue = formatValue(field, row.old_values);
    const newValue = formatValue(field, row.values);
    return (
      <View
        key={field}
        accessible
        role="group"
        aria-label={t('row.change', { label, oldValue, newValue })}
        className="w-full md:w-1/2 md:pr-2"
      >
        <Text variant="small" color="muted">
          {label}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-1.5">
          <Text variant="caption" color="muted" className="shrink line-through">
            {oldValue}
          </Text>
          <Icon name="arrow-forward" size={13} color="muted" />
          <Text variant="caption" weight="semibold" className="shrink">
            {newValue}
          </Text>
        </View>
      </View>
    );
  });
  return changes.length > 0 && <View className="flex-row flex-wrap gap-y-2">{changes}</View>;
}

function Problem({ message, isError = false }: { message: string; isError?: boolean }) {
  const color = isError ? 'danger' : 'warning';
  return (
    <View className="flex-row gap-2">
      <Icon name={isError ? 'alert-circle' : 'warning'} size={16} color={color} />
      <Text variant="caption" color={color} className="flex-1">
        {message}
      </Text>
    </View>
  );
}

export function SkippedRowCard({ row }: { row: SkippedRow }) {
  const { t } = useTranslation('imports');
  return (
    <Card className="gap-1">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="overline">{t('row.number', { number: row.row_number })}</Text>
        <Pill label={t(`skipReasons.${row.reason}`)} />
      </View>
      <Text variant="caption">{row.text}</Text>
    </Card>
  );
}
