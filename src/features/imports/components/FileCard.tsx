import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Field } from '@/components/form/Field';
import { Select } from '@/components/form/Select';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';

import type { OptionProps, PickedFile } from '../types';
import { OptionDateInput } from './OptionDateInput';

type FileCardProps = OptionProps & { file: PickedFile; onChooseFile: () => void };

export function FileCard({ file, preview, options, onChangeOptions, onChooseFile }: FileCardProps) {
  const { t } = useTranslation('imports');
  const facts = [
    t('file.rowCount', { count: preview.items.length }),
    preview.title_budget_year && t('file.budgetYear', { year: preview.title_budget_year }),
  ];

  function changeSheet(sheetName: string) {
    // These refer to the previous sheet's columns and rows.
    onChangeOptions({
      sheet_name: sheetName,
      column_fields: {},
      completion_dates: {},
      date_order: null,
    });
  }

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <Icon name="document-text" size={26} color="muted" />
        <View className="flex-1">
          <Text variant="cardTitle" numberOfLines={2}>
            {file.name}
          </Text>
          <Text variant="caption" color="muted">
            {facts.filter(Boolean).join(' · ')}
          </Text>
        </View>
        <Button variant="text" label={t('file.change')} onPress={onChooseFile} />
      </View>
      <View className="flex-row flex-wrap gap-3">
        {preview.sheet_names.length > 1 && (
          <Field
            label={t('file.sheet')}
            hint={t('file.sheetHint')}
            className="grow basis-64 md:max-w-sm"
          >
            <Select
              label={t('file.sheet')}
              options={preview.sheet_names.map((name) => ({ value: name, label: name }))}
              value={options.sheet_name ?? preview.options.sheet_name}
              onChange={changeSheet}
            />
          </Field>
        )}
        <Field
          label={t('file.asOfDate')}
          hint={t('file.asOfHint')}
          className="grow basis-64 md:max-w-sm"
        >
          <OptionDateInput
            label={t('file.asOfDate')}
            value={options.as_of_date ?? preview.options.as_of_date ?? ''}

            onChange={(date) => onChangeOptions({ as_of_date: date })}
          />
        </Field>
      </View>
    </Card>
  );
}
