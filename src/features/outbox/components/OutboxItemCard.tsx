import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Pill } from '@/components/Pill';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { getAttachedMedia, getItemFiles, usePendingItems, type PendingItem } from '@/offline';
import { formatPercent } from '@/utils/numbers';

import { useItemText } from '../hooks/useItemText';
import { ItemActions } from './ItemActions';
import { ItemThumbnail } from './ItemThumbnail';

const pillStyles = {
  queued: { color: 'muted', icon: 'cloud-upload' },
  sending: { color: 'info', icon: 'arrow-up-circle' },
  failed: { color: 'danger', icon: 'alert-circle' },
} as const;

const fallbackIcons = { update: 'trending-up', media: 'videocam', report: 'image' } as const;

type OutboxItemCardProps = {
  item: PendingItem;
  /** Leaves out the project's name, which the screen already shows. */
  isInsideProject?: boolean;
};

export function OutboxItemCard({ item, isInsideProject = false }: OutboxItemCardProps) {
  const { t } = useTranslation('outbox');
  const { overline, title, detail, explanation } = useItemText(item, isInsideProject);
  const attachedMedia = getAttachedMedia(usePendingItems(), item.id);
  const files = [item, ...attachedMedia].flatMap(getItemFiles);
  const pill = item.status === 'sending' || item.status === 'failed' ? item.status : 'queued';
  const progressPct = Math.round(item.progress * 100);

  return (
    <Card className="gap-2.5">
      <View className="flex-row gap-3">
        <ItemThumbnail
          photo={files.find(({ mimeType }) => mimeType.startsWith('image/'))}
          fallbackIcon={fallbackIcons[item.kind]}
        />
        <View className="flex-1 gap-1">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
            <Text variant="overline">{overline}</Text>
            <Pill label={t(`pills.${pill}`)} {...pillStyles[pill]} />
          </View>
          <Text variant="cardTitle" numberOfLines={2}>
            {title}
          </Text>
          {detail ? (
            <Text variant="caption" color="muted" numberOfLines={2}>
              {detail}
            </Text>
          ) : null}
          {attachedMedia.length > 0 && (
            <Text variant="caption" color="muted">
              {t('attachedMedia', { count: attachedMedia.length })}
            </Text>
          )}
        </View>
      </View>

      {item.status === 'sending' && (
        <View className="flex-row items-center gap-3">
          <View className="flex-1">
            <ProgressBar actualPct={progressPct} color="info" label={t('uploadProgress')} />
          </View>
          <Text variant="caption" weight="semibold" className="min-w-9 text-right">
            {formatPercent(progressPct)}
          </Text>
        </View>
      )}
      {explanation && item.status === 'failed' && <Notice color="danger" message={explanation} />}
      {explanation && item.status !== 'failed' && (
        <Text variant="caption" color="muted">
          {explanation}
        </Text>
      )}

      <ItemActions item={item} title={title} hasAttachedMedia={attachedMedia.length > 0} />
    </Card>
  );
}
