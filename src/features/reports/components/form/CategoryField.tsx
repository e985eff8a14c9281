import { clsx } from 'clsx';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Field } from '@/components/form/Field';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';

import type { ReportForm } from '../../hooks/useReportForm';
import { categoryIcons, REPORT_CATEGORIES } from '../../reportStyles';
import { EmergencyNotice } from './EmergencyNotice';

const MAX_THREE_COLUMN_FONT_SCALE = 1.2;

export function CategoryField({ control }: Pick<ReportForm, 'control'>) {
  const { t } = useTranslation(['reports', 'common']);
  const { field, fieldState } = useController({ control, name: 'category' });
  const hasLargeText = useWindowDimensions().fontScale > MAX_THREE_COLUMN_FONT_SCALE;

  return (
    <Field label={t('form.category')} error={fieldState.error?.message}>
      <View role="radiogroup" aria-label={t('form.category')} className="flex-row flex-wrap gap-2">
        {REPORT_CATEGORIES.map((category) => {
          const isSelected = category === field.value;
          const color = isSelected ? 'accent-text' : 'foreground';
          return (
            <Touchable
              key={category}
              role="radio"
              aria-checked={isSelected}
              aria-label={t(`common:category.${category}`)}
              onPress={() => field.onChange(category)}
              className={clsx(
                'min-h-[66px] grow items-center justify-center gap-1 rounded-control border bg-card px-1 py-2 web:min-w-min',
                hasLargeText ? 'basis-[45%]' : 'basis-[30%]',
                isSelected ? 'border-accent-text' : 'border-border',
              )}
            >
              <Icon
                name={categoryIcons[category][isSelected ? 'active' : 'inactive']}
                size={23}
                color={color}
              />
              <Text variant="caption" weight="semibold" color={color}>
                {t(`common:category.${category}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
      {(field.value === 'flood' || field.value === 'bridge') && <EmergencyNotice />}
    </Field>
  );
}
