import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Select } from '@/components/form/Select';
import { Text } from '@/components/Text';
import { formatRupiahDigits } from '@/utils/numbers';

import { IMPORT_FIELDS } from '../fields';
import type { ImportColumn, ImportField } from '../types';

const IGNORED = 'ignored';
const MONEY_FIELDS: ImportField[] = ['budget_ceiling', 'contract_value', 'disbursed'];

type ColumnRowProps = {
  column: ImportColumn;
  field: ImportField | null | undefined;
  onChange: (field: ImportField | null) => void;
};

export function ColumnRow({ column, field, onChange }: ColumnRowProps) {
  const { t } = useTranslation('imports');
  const header = column.header || t('columns.noHeader');
  const isScaled = field && MONEY_FIELDS.includes(field) && column.multiplier > 1;

  return (
    <View className="flex-row gap-2 px-4 py-3">
      <Text variant="label" color="muted" className="min-w-6">
        {column.letter}
      </Text>
      <View className="flex-1 gap-2 md:flex-row md:items-center md:gap-4">
        <View className="md:flex-1">
          <Text variant="label" color={field ? 'foreground' : 'muted'}>
            {header}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={1}>
            {column.sample || t('columns.noSample')}
          </Text>
          {isScaled && (
            <Text variant="caption" color="warning">
              {t('columns.multiplier', { multiplier: formatRupiahDigits(column.multiplier) })}
            </Text>
          )}
          {column.ambiguous_field && !field && (
            <Text variant="caption" color="warning">
              {t('columns.ambiguous', { field: t(`fields.${column.ambiguous_field}`) })}
            </Text>
          )}
        </View>
        <View className="md:w-72">
          <Select<ImportField | typeof IGNORED>
            label={t('columns.selectLabel', { letter: column.letter, header })}
            options={[
              { value: IGNORED, label: t('columns.ignored') },
              ...IMPORT_FIELDS.map((value) => ({ value, label: t(`fields.${value}`) })),
            ]}
            value={field ?? IGNORED}
            onChange={(value) => onChange(value === IGNORED ? null : value)}
          />
        </View>
      </View>
    </View>
  );
}
