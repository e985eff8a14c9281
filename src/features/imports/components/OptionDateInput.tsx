import { useState } from 'react';

import { DateInput } from '@/components/form/DateInput';
import { useToday } from '@/features/region/hooks/useToday';

const EARLIEST_DATE = '1990-01-01';

type OptionDateInputProps = { label: string; value: string; onChange: (date: string) => void };

/** A date up to today. What a browser reports in mid-typing, such as year 0002, is held back. */
export function OptionDateInput({ label, value, onChange }: OptionDateInputProps) {
  const today = useToday();
  const [incompleteDate, setIncompleteDate] = useState<string | null>(null);

  function changeDate(date: string) {
    const isComplete = date >= EARLIEST_DATE;
    setIncompleteDate(isComplete ? null : date);
    if (isComplete) onChange(date);
  }

  return (
    <DateInput
      label={label}
      value={incompleteDate ?? value}
      maximumDate={today}
      isInvalid={incompleteDate !== null}
      onChange={changeDate}
    />
  );
}
