import { useTranslation } from 'react-i18next';

import { formatDate } from '@/utils/dates';

import { formatDuration } from '../formatDuration';
import type { Media } from '../types';

/** Returns a function that builds an item's screen-reader label. */
export function useDescribeMedia() {
  const { t } = useTranslation('media');
  return ({ kind, source, duration_seconds, date, caption }: Media) =>
    [
      t(`kind.${kind}`),
      t(`source.${source}`),
      duration_seconds && formatDuration(duration_seconds),
      formatDate(date),
      caption,
    ]
      .filter(Boolean)
      .join(', ');
}
