import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { InputFrame } from '@/components/InputFrame';
import { SegmentedControl } from '@/components/SegmentedControl';
import { TextInput } from '@/components/TextInput';
import type { MediaAttachment } from '@/offline';

import { formatDuration } from '../formatDuration';
import { MAX_CAPTION_LENGTH } from '../limits';
import { MEDIA_SOURCES } from '../types';
import { LocalPhoto } from './LocalPhoto';
import { MediaBadge } from './MediaBadge';

type AttachmentCardProps = {
  attachment: MediaAttachment;
  position: number;
  onChange: (attachment: MediaAttachment) => void;
  onRemove: () => void;
};

export function AttachmentCard({ attachment, position, onChange, onRemove }: AttachmentCardProps) {
  const { t } = useTranslation('media');
  const [isCaptionFocused, setIsCaptionFocused] = useState(false);
  const { file, kind, source, caption, durationSeconds } = attachment;
  const name = t('picker.itemName', { kind: t(`kind.${kind}`), position });

  return (
    <View className="gap-2.5 rounded-card border border-border p-2.5">
      <View className="flex-row items-center gap-2.5">
        {kind === 'photo' ? (
          <LocalPhoto file={file} name={name} />
        ) : (
          <View className="h-[72px] w-[72px] items-center justify-center gap-1 rounded-control bg-border">
            <Icon name="videocam" size={24} color="muted" />
            <MediaBadge
              label={durationSeconds ? formatDuration(durationSeconds) : t('kind.video')}
            />
          </View>
        )}
        <View className="flex-1">
          <SegmentedControl
            label={t('picker.sourceOfItem', { name })}
            options={MEDIA_SOURCES.map((value) => ({ value, label: t(`source.${value}`) }))}
            value={source}
            onChange={(value) => onChange({ ...attachment, source: value })}
          />
        </View>
        <IconButton
          icon="trash-outline"
          color="muted"
          label={t('picker.removeItem', { name })}
          onPress={onRemove}
        />
      </View>
      <InputFrame isFocused={isCaptionFocused}>
        <TextInput
          aria-label={t('picker.captionOfItem', { name })}
          placeholder={t('picker.captionPlaceholder')}
          value={caption}
          maxLength={MAX_CAPTION_LENGTH}
          returnKeyType="done"
          onChangeText={(text) => onChange({ ...attachment, caption: text })}
          onFocus={() => setIsCaptionFocused(true)}
          onBlur={() => setIsCaptionFocused(false)}
        />
      </InputFrame>
    </View>
  );
}
