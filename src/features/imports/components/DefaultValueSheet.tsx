import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { DateInput } from '@/components/form/DateInput';
import { Field } from '@/components/form/Field';
import { LabeledInput } from '@/components/form/LabeledInput';
import { Select } from '@/components/form/Select';
import { Sheet } from '@/components/Sheet';
import { PROJECT_CATEGORIES } from '@/features/project-list/utils/parseFilters';
import { formatDate } from '@/utils/dates';

import { formatValue } from '../formatValue';
import type { ImportField } from '../types';

const DATE_FIELDS: ImportField[] = ['start_date', 'end_date', 'completion_date'];
const NUMBER_FIELDS: ImportField[] = [
  'budget_year',
  'budget_ceiling',
  'contract_value',
  'disbursed',
  'duration_days',
  'actual_pct',
];

/** The server reads a default as it reads a cell, so other fields keep the typed text. */
export function formatDefaultValue(field: ImportField, text: string): string {
  if (field === 'category') {
    return formatValue(field, {
      category: PROJECT_CATEGORIES.find((category) => category === text),
    });
  }
  return DATE_FIELDS.includes(field) ? formatDate(text) : text;
}

type DefaultValueFormProps = {
  field: ImportField;
  initialText: string;
  /** An empty `text` removes the value. */
  onSave: (field: ImportField, text: string) => void;
};

type DefaultValueSheetProps = Omit<DefaultValueFormProps, 'field'> & {
  field: ImportField | null;
  onClose: () => void;
};

export function DefaultValueSheet({ field, onClose, ...formProps }: DefaultValueSheetProps) {
  const { t } = useTranslation('imports');
  return (
    <Sheet isVisible={field !== null} title={t('defaults.title')} onClose={onClose}>
      {field && <DefaultValueForm key={field} field={field} {...formProps} />}
    </Sheet>
  );
}

function DefaultValueForm({ field, initialText, onSave }: DefaultValueFormProps) {
  const { t } = useTranslation(['imports', 'common']);
  const [text, setText] = useState(initialText);
  const label = t(`fields.${field}`);
  const hint = t('defaults.hint');
  const save = () => onSave(field, text.trim());

  return (
    <>
      {field === 'category' ? (
        <Field label={label} hint={hint}>
          <Select
            label={label}
            options={PROJECT_CATEGORIES.map((value) => ({
              value,
              label: t(`common:category.${value}`),
            }))}
            value={text}
            onChange={setText}
          />
        </Field>
      ) : DATE_FIELDS.includes(field) ? (
        <Field label={label} hint={hint}>
          <DateInput label={label} value={text} onChange={setText} />
        </Field>
      ) : (
        <LabeledInput
          label={label}
          hint={hint}
          value={text}
          onChangeText={setText}
          onSubmitEditing={save}
          inputMode={NUMBER_FIELDS.includes(field) ? 'decimal' : 'text'}
        />
      )}
      <Button label={t('defaults.apply')} onPress={save} />
      {initialText ? (
        <Button variant="text" label={t('defaults.remove')} onPress={() => onSave(field, '')} />
      ) : null}
    </>
  );
}
