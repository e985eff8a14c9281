import { clsx } from 'clsx';
import type { PropsWithChildren } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../Text';
import { useInvalidFieldRef } from './errorScroll';

export type FieldLabelProps = {
  label: string;
  hint?: string;
  isOptional?: boolean;
  className?: string;
};

/** The props of every field that is bound to a form. */
export type ControlledFieldProps<Values extends FieldValues> = FieldLabelProps & {
  control: Control<Values, unknown, unknown>;
  name: FieldPath<Values>;
};

type FieldProps = PropsWithChildren<FieldLabelProps & { error?: string; counter?: string }>;

/** A label and counter above any control, with its hint or error below. */
export function Field({
  label,
  hint,
  isOptional,
  error,
  counter,
  className,
  children,
}: FieldProps) {
  const { t } = useTranslation();
  const fieldRef = useInvalidFieldRef(Boolean(error));
  return (
    <View ref={fieldRef} className={clsx('gap-1.5', className)}>
      <View className="flex-row items-baseline justify-between gap-3">
        <Text variant="label" className="shrink">
          {label}
          {isOptional && <Text variant="caption" color="muted">{`  ${t('form.optional')}`}</Text>}
        </Text>
        {counter ? (
          <Text variant="small" color="muted">
            {counter}
          </Text>
        ) : null}
      </View>
      {children}
      {error || hint ? (
        <Text
          role={error ? 'alert' : undefined}
          aria-live={error ? 'polite' : undefined}
          variant="caption"
          color={error ? 'danger' : 'muted'}
        >
          {error || hint}
        </Text>
      ) : null}
    </View>
  );
}
