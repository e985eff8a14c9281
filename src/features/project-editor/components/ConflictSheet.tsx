import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { ChoiceRow } from '@/features/projects/components/ChoiceRow';
import { FactList } from '@/features/projects/components/FactList';

import { useFieldValueText } from '../hooks/useFieldValueText';
import type { ProjectFormValues } from '../utils/formValues';
import {
  compareEdits,
  mergeEdits,
  type ConcurrentEdits,
  type SavedField,
  type Side,
} from '../utils/mergeEdits';

const SIDES: Side[] = ['theirs', 'mine'];

type ConflictSheetProps = {
  edits: ConcurrentEdits;
  onResolve: (mergedValues: ProjectFormValues) => void;
  onClose: () => void;
};

export function ConflictSheet({ edits, onResolve, onClose }: ConflictSheetProps) {
  const { t } = useTranslation(['projectEditor', 'projects']);
  const getValueText = useFieldValueText();
  // No side is preselected: either default would discard someone's work unasked.
  const [choices, setChoices] = useState<Partial<Record<SavedField, Side>>>({});
  const { conflictingFields, theirFields } = compareEdits(edits);

  return (
    <Sheet isVisible title={t('conflict.title')} onClose={onClose}>
      <Text color="muted">{t('conflict.message')}</Text>
      {theirFields.length > 0 && (
        <Card className="gap-3">
          <Text variant="overline">{t('conflict.theirChanges')}</Text>
          <FactList
            facts={theirFields.map((field) => ({
              label: t(`projects:fields.${field}`),
              value: getValueText(edits.theirs, field),
            }))}
          />
        </Card>
      )}
      {conflictingFields.length > 0 && <Text variant="label">{t('conflict.choose')}</Text>}
      {conflictingFields.map((field) => (
        <Card key={field} className="pb-2">
          <Text variant="overline">{t(`projects:fields.${field}`)}</Text>
          <View role="radiogroup" aria-label={t(`projects:fields.${field}`)}>
            {SIDES.map((side) => (
              <ChoiceRow
                key={side}
                role="radio"
                label={t(`conflict.${side}`, { value: getValueText(edits[side], field) })}
                isChecked={choices[field] === side}
                onPress={() => setChoices({ ...choices, [field]: side })}
              />
            ))}
          </View>
        </Card>
      ))}
      <Button
        label={t('conflict.combine')}
        disabled={conflictingFields.some((field) => !choices[field])}
        onPress={() => onResolve(mergeEdits(edits, choices))}
      />
    </Sheet>
  );
}
