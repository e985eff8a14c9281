import { clsx } from 'clsx';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Field } from '@/components/form/Field';
import { LabeledInput } from '@/components/form/LabeledInput';
import { Text } from '@/components/Text';

import { useAddressAutofill } from '../hooks/useAddressAutofill';
import { useUserLocation } from '../hooks/useUserLocation';
import type { Coordinates } from '../types';
import { LocationCaption } from './LocationCaption';
import { LocationNotice } from './LocationNotice';
import { LocationPicker } from './LocationPicker';
import { MiniMap } from './MiniMap';

interface LocationFieldProps {
  coordinates: Coordinates | null;
  address: string;
  onChangeCoordinates: (coordinates: Coordinates) => void;
  onChangeAddress: (address: string) => void;
  error?: string;
  addressError?: string;
  /** Shows a counter. */
  addressMaxLength?: number;
  /** Asks for the device's position if there are no coordinates yet. */
  shouldLocateOnMount?: boolean;
}

export function LocationField({
  coordinates,
  address,
  onChangeCoordinates,
  onChangeAddress,
  error,
  addressError,
  addressMaxLength,
  shouldLocateOnMount = false,
}: LocationFieldProps) {
  const { t } = useTranslation('map');
  const location = useUserLocation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [placedPin, setPlacedPin] = useState<Coordinates | null>(null);
  useAddressAutofill(placedPin, address, onChangeAddress);

  function placePin(pin: Coordinates) {
    setPlacedPin(pin);
    onChangeCoordinates(pin);
  }

  // A slow fix must not move a pin that the user placed while waiting for it.
  const placeDefaultPin = useEffectEvent((pin: Coordinates) => coordinates ?? placePin(pin));
  const locateOnMount = useEffectEvent(() => {
    if (shouldLocateOnMount && !coordinates) location.locate((pin) => placeDefaultPin(pin));
  });
  useEffect(() => locateOnMount(), []);

  return (
    <View className="gap-4">
      <Field label={t('location.label')} error={error}>
        <Card
          isPadded={false}
          className={clsx('border', error ? 'border-danger' : 'border-border')}
        >
          {coordinates && <MiniMap lat={coordinates.lat} lng={coordinates.lng} />}
          <View className="min-h-12 flex-row items-center gap-3 pl-3.5 pr-2.5">
            <View className="flex-1 py-2">
              {coordinates ? (
                <LocationCaption coordinates={coordinates} />
              ) : (
                <Text color="muted">
                  {t(location.isLocating ? 'location.locating' : 'location.none')}
                </Text>
              )}
            </View>
            <Button
              variant="text"
              label={t(coordinates ? 'location.movePin' : 'location.placePin')}
              onPress={() => {
                Keyboard.dismiss();
                setIsPickerOpen(true);
              }}
            />
          </View>
        </Card>
        {shouldLocateOnMount && !coordinates && <LocationNotice location={location} />}
      </Field>
      <LabeledInput
        label={t('location.address')}
        hint={t('location.addressHint')}
        value={address}
        onChangeText={onChangeAddress}
        error={addressError}
        counter={addressMaxLength ? `${address.length}/${addressMaxLength}` : undefined}
        autoCapitalize="words"
      />
      {isPickerOpen && (
        <LocationPicker
          initialCoordinates={coordinates}
          onClose={() => setIsPickerOpen(false)}
          onConfirm={(pin) => {
            setIsPickerOpen(false);
            placePin(pin);
          }}
        />
      )}
    </View>
  );
}
