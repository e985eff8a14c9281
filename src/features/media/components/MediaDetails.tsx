import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { formatDate } from '@/utils/dates';
import { formatPercent } from '@/utils/numbers';

import type { Media } from '../types';

/** What the viewer shows under a picture. */
export function MediaDetails({ media, projectName }: { media: Media; projectName: string }) {
  const { t } = useTranslation('media');
  return (
    <View className="min-h-32 w-full max-w-form justify-end gap-1.5 self-center px-4 pb-4 pt-3">
      <Text variant="overline">
        {formatDate(media.date, 'd MMMM yyyy')} · {t(`source.${media.source}`)}
      </Text>
      <Text variant="label" maxFontSizeMultiplier={1.5}>
        {media.caption ?? projectName}
      </Text>
      {media.actual_pct !== null && (
        <View className="flex-row items-center gap-3">
          <View aria-hidden className="flex-1">
            <ProgressBar actualPct={media.actual_pct} color="foreground" />
          </View>
          <Text variant="caption" color="muted">
            {t('actualPct', { percent: formatPercent(media.actual_pct) })}
          </Text>
        </View>
      )}
    </View>
  );
}
