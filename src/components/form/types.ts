import type { PropsWithChildren, ReactNode, RefObject } from 'react';
import type { ScrollView } from 'react-native';

import type { Option } from '../types';

/** Dates are calendar dates, `2027-07-01`; the value is '' while empty. */
export type DateInputProps = {
  label: string;
  value: string;
  onChange: (calendarDate: string) => void;
  minimumDate?: string;
  maximumDate?: string;
  isInvalid?: boolean;
};

export type SelectProps<Value extends string> = {
  label: string;
  options: Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  isInvalid?: boolean;
};

export type KeyboardLayoutProps = PropsWithChildren<{
  footer?: ReactNode;
  scrollViewRef?: RefObject<ScrollView | null>;
  /** Height under the focused input that stays visible; the default fits its error. */
  clearance?: number;
}>;
