import { useTranslation } from 'react-i18next';

import { MoneyField } from '@/components/form/MoneyField';
import { TextField } from '@/components/form/TextField';

import type { ProjectFormControl } from '../hooks/useProjectForm';
import { FieldRow, FormSection } from './FormSection';

export function ContractSection({ control }: { control: ProjectFormControl }) {
  const { t } = useTranslation(['projectEditor', 'projects']);
  return (
    <FormSection title={t('sections.contract')}>
      <FieldRow>
        <MoneyField
          control={control}
          name="budget_ceiling"
          label={t('projects:fields.budget_ceiling')}
        />
        <MoneyField
          control={control}
          name="contract_value"
          label={t('projects:fields.contract_value')}
        />
      </FieldRow>
      <MoneyField
        control={control}
        name="disbursed"
        label={t('projects:fields.disbursed')}
        hint={t('disbursedHint')}
        placeholder="0"
      />
      <FieldRow>
        <TextField
          control={control}
          name="contractor"
          label={t('projects:fields.contractor')}
          autoCapitalize="words"
          autoCorrect={false}
          isOptional
        />
        <TextField
          control={control}
          name="contract_number"
          label={t('projects:fields.contract_number')}
          autoCapitalize="characters"
          autoCorrect={false}
          isOptional
        />
      </FieldRow>
      <FieldRow>
        <TextField
          control={control}
          name="funding_source"
          label={t('projects:fields.funding_source')}
          hint={t('fundingSourceHint')}
          autoCorrect={false}
          isOptional
        />
        <TextField
          control={control}
          name="budget_year"
          label={t('projects:fields.budget_year')}
          hint={t('budgetYearHint')}
          inputMode="numeric"
          isOptional
        />
      </FieldRow>
    </FormSection>
  );
}
