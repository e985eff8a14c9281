import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { Field } from '@/components/form/Field';
import { Notice } from '@/components/Notice';
import type { MediaAttachment } from '@/offline';

import { useAttachmentPicker } from '../hooks/useAttachmentPicker';
import { MAX_ANDROID_RECORDING_SECONDS, MAX_ATTACHMENT_COUNT } from '../limits';
import { AttachmentCard } from './AttachmentCard';
import { PickerProblemNotice } from './PickerProblemNotice';
import { PickerTile } from './PickerTile';

// Android's camera takes either a photo or a video, so each has its own tile.
const tiles = [
  { caption: 'camera', label: 'takePhoto', icon: 'camera', origin: 'camera', kinds: ['photo'] },
  { caption: 'video', label: 'recordVideo', icon: 'videocam', origin: 'camera', kinds: ['video'] },
  {
    caption: 'library',
    label: 'openLibrary',
    icon: 'images',
    origin: 'library',
    kinds: ['photo', 'video'],
  },
] as const;

type MediaPickerProps = {
  value: MediaAttachment[];
  onChange: (attachments: MediaAttachment[]) => void;
  label?: string;
  error?: string;
  maxCount?: number;
};

/** A form field of photos and videos in durable storage, each with its source and caption. */
export function MediaPicker({
  value,
  onChange,
  label,
  error,
  maxCount = MAX_ATTACHMENT_COUNT,
}: MediaPickerProps) {
  const { t } = useTranslation('media');
  const picker = useAttachmentPicker({
    allowedKinds: ['photo', 'video'],
    remainingCount: maxCount - value.length,
    limitMessage: t('picker.itemLimit', { limit: maxCount }),
    onAdd: (attachments) => onChange([...value, ...attachments]),
  });

  function replaceAttachment(changed: MediaAttachment) {
    onChange(value.map((item) => (item.file.id === changed.file.id ? changed : item)));
  }

  function removeAttachment(removed: MediaAttachment) {
    picker.clearProblem();
    onChange(value.filter((item) => item.file.id !== removed.file.id));
  }

  return (
    <Field
      label={label ?? t('picker.label')}
      counter={t('picker.counter', { used: value.length, limit: maxCount })}
      hint={
        Platform.OS === 'android'
          ? t('picker.androidHint', { seconds: MAX_ANDROID_RECORDING_SECONDS })
          : t('picker.hint')
      }
      error={error}
    >
      <View className="gap-2.5">
        {value.map((attachment, index) => (
          <AttachmentCard
            key={attachment.file.id}
            attachment={attachment}
            position={index + 1}
            onChange={replaceAttachment}
            onRemove={() => removeAttachment(attachment)}
          />
        ))}
        <View className="flex-row gap-2.5">
          {tiles.map((tile) => (
            <PickerTile
              key={tile.caption}
              icon={tile.icon}
              caption={t(`picker.${tile.caption}`)}
              aria-label={t(`picker.${tile.label}`)}
              disabled={picker.isPreparing}
              onPress={() => picker.pickFiles({ origin: tile.origin, kinds: [...tile.kinds] })}
              className="min-h-[72px] flex-1"
            />
          ))}
        </View>
        {picker.isPreparing && <Notice icon="hourglass" message={t('picker.preparing')} />}
        <PickerProblemNotice problem={picker.problem} />
      </View>
    </Field>
  );
}
