import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { SettingsGroup, SettingsRow } from '@/components/SettingsList';
import { Text } from '@/components/Text';

import { listMissingFields } from '../fields';
import type { ImportField, OptionProps } from '../types';
import { ColumnRow } from './ColumnRow';
import { DefaultValueSheet, formatDefaultValue } from './DefaultValueSheet';

export function ColumnsTab({ preview, options, onChangeOptions }: OptionProps) {
  const { t } = useTranslation('imports');
  const [editedField, setEditedField] = useState<ImportField | null>(null);
  const { column_fields: corrections = {}, defaults = {} } = options;
  const missingFields = listMissingFields(preview);

  function correctColumn(index: number, field: ImportField | null) {
    // A field has one column, so an earlier choice of it is given up.
    const otherCorrections = Object.entries(corrections).map(([otherIndex, otherField]) => [
      otherIndex,
      otherField === field ? null : otherField,
    ]);
    onChangeOptions({ column_fields: { ...Object.fromEntries(otherCorrections), [index]: field } });
  }

  function saveDefault(field: ImportField, text: string) {
    onChangeOptions({ defaults: { ...defaults, [field]: text } });
    setEditedField(null);
  }

  return (
    <ScrollView contentContainerClassName="gap-5 p-4">
      <SettingsGroup title={t('columns.inSheet')}>
        {preview.columns.map((column) => (
          <ColumnRow
            key={column.index}
            column={column}
            field={column.index in corrections ? corrections[column.index] : column.field}
            onChange={(field) => correctColumn(column.index, field)}
          />
        ))}
      </SettingsGroup>
      {missingFields.length > 0 && (
        <View className="gap-2">
          <SettingsGroup title={t('columns.missing')}>
            {missingFields.map((field) => {
              const text = defaults[field];
              return (
                <SettingsRow
                  key={field}
                  icon={text ? 'checkmark-circle' : 'add-circle-outline'}
                  label={t(`fields.${field}`)}
                  value={text ? formatDefaultValue(field, text) : undefined}
                  onPress={() => setEditedField(field)}
                />
              );
            })}
          </SettingsGroup>
          <Text variant="caption" color="muted" className="px-1">
            {t('columns.missingHint')}
          </Text>
        </View>
      )}
      <DefaultValueSheet
        field={editedField}
        initialText={(editedField && defaults[editedField]) ?? ''}
        onSave={saveDefault}
        onClose={() => setEditedField(null)}
      />
    </ScrollView>
  );
}
