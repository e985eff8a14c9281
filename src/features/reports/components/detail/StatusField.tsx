import { clsx } from 'clsx';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';

import { REPORT_STATUSES, reportStatusStyles } from '../../reportStyles';
import type { ReportStatus } from '../../types';

type StatusFieldProps = {
  control: Control<{ status: ReportStatus; staff_note: string }>;
  currentStatus: ReportStatus;
};

export function StatusField({ control, currentStatus }: StatusFieldProps) {
  const { t } = useTranslation('reports');
  const { field } = useController({ control, name: 'status' });

  return (
    <View
      role="radiogroup"
      aria-label={t('statusForm.status')}
      className="overflow-hidden rounded-control border border-border bg-card"
    >
      {REPORT_STATUSES.map((status, index) => {
        const isSelected = status === field.value;
        const { icon, color } = reportStatusStyles[status];
        return (
          <Touchable
            key={status}
            role="radio"
            aria-checked={isSelected}
            onPress={() => field.onChange(status)}
            className={clsx(
              'min-h-11 flex-row items-center gap-3 border-border px-3.5 py-2',
              index > 0 && 'border-t',
            )}
          >
            <Icon name={icon} size={18} color={color} />
            <Text weight={isSelected ? 'bold' : 'regular'} className="flex-1">
              {t(`status.${status}`)}
              {status === currentStatus && (
                <Text variant="caption" color="muted">{`  ${t('statusForm.current')}`}</Text>
              )}
            </Text>
            <Icon
              name={isSelected ? 'radio-button-on' : 'radio-button-off'}
              color={isSelected ? 'accent-text' : 'muted'}
            />
          </Touchable>
        );
      })}
    </View>
  );
}
