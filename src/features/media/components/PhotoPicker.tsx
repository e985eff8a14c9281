import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Field } from '@/components/form/Field';
import { Icon } from '@/components/Icon';
import { SettingsGroup, SettingsRow } from '@/components/SettingsList';
import { Sheet } from '@/components/Sheet';
import { Touchable } from '@/components/Touchable';
import type { LocalFile } from '@/offline';

import { useAttachmentPicker } from '../hooks/useAttachmentPicker';
import type { AssetOrigin } from '../services/pickAssets';
import { LocalPhoto } from './LocalPhoto';
import { PickerProblemNotice } from './PickerProblemNotice';
import { PickerTile } from './PickerTile';

type PhotoPickerProps = {
  label: string;
  value: LocalFile[];
  onChange: (photos: LocalFile[]) => void;
  maxCount: number;
  error?: string;
};

/** A form field of compressed photos in durable storage. */
export function PhotoPicker({ label, value, onChange, maxCount, error }: PhotoPickerProps) {
  const { t } = useTranslation('media');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const picker = useAttachmentPicker({
    allowedKinds: ['photo'],
    remainingCount: maxCount - value.length,
    limitMessage: t('picker.photoLimit', { limit: maxCount }),
    onAdd: (attachments) => onChange([...value, ...attachments.map(({ file }) => file)]),
  });

  function pickPhotos(origin: AssetOrigin) {
    setIsSheetVisible(false);
    void picker.pickFiles({ origin, kinds: ['photo'] });
  }

  function removePhoto(photo: LocalFile) {
    picker.clearProblem();
    onChange(value.filter(({ id }) => id !== photo.id));
  }

  return (
    <Field
      label={label}
      counter={t('picker.counter', { used: value.length, limit: maxCount })}
      error={error}
    >
      <View className="flex-row flex-wrap gap-3 pt-1">
        {value.map((photo, index) => {
          const name = t('picker.itemName', { kind: t('kind.photo'), position: index + 1 });
          return (
            <View key={photo.id}>
              <LocalPhoto file={photo} name={name} />
              <Touchable
                aria-label={t('picker.removeItem', { name })}
                onPress={() => removePhoto(photo)}
                className="absolute -right-3 -top-3 h-11 w-11 items-end p-1.5"
              >
                <View className="h-6 w-6 items-center justify-center rounded-full border-2 border-background bg-foreground">
                  <Icon name="close" size={14} color="background" />
                </View>
              </Touchable>
            </View>
          );
        })}
        <PickerTile
          icon="camera"
          aria-label={t('picker.addPhoto')}
          isLoading={picker.isPreparing}
          disabled={picker.isPreparing}
          onPress={() => (value.length < maxCount ? setIsSheetVisible(true) : picker.showLimit())}
          className="h-[72px] w-[72px]"
        />
      </View>
      <PickerProblemNotice problem={picker.problem} />
      <Sheet
        isVisible={isSheetVisible}
        title={t('picker.addPhoto')}
        onClose={() => setIsSheetVisible(false)}
      >
        <SettingsGroup>
          <SettingsRow
            icon="camera-outline"
            label={t('picker.takePhoto')}
            onPress={() => pickPhotos('camera')}
          />
          <SettingsRow
            icon="images-outline"
            label={t('picker.openLibrary')}
            onPress={() => pickPhotos('library')}
          />
        </SettingsGroup>
      </Sheet>
    </Field>
  );
}
