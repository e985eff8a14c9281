import { clsx } from 'clsx';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, View } from 'react-native';

import { Button } from '@/components/Button';
import { FooterBar } from '@/components/FooterBar';
import { HeaderBar } from '@/components/HeaderBar';
import { IconButton } from '@/components/IconButton';
import { SearchBar } from '@/components/SearchBar';
import { Text } from '@/components/Text';

import { useRegionBounds } from '../hooks/useRegionBounds';
import { useUserLocation } from '../hooks/useUserLocation';
import type { Coordinates, MapHandle } from '../types';
import {
  getBoundsAround,
  getCenter,
  roundCoordinates,
  STREET_SPAN_DEGREES,
  VILLAGE_SPAN_DEGREES,
} from '../utils/geometry';
import { AddressResults } from './AddressResults';
import { CenterPin } from './CenterPin';
import { LocateButton } from './LocateButton';
import { LocationCaption } from './LocationCaption';
import { LocationNotice } from './LocationNotice';
import { MapSurface } from './MapSurface';

const MAX_SEARCH_LENGTH = 200;

interface LocationPickerProps {
  initialCoordinates: Coordinates | null;
  onConfirm: (coordinates: Coordinates) => void;
  onClose: () => void;
}

/** A modal, not a screen, so that the form under it stays mounted with all that was typed. */
export function LocationPicker({ initialCoordinates, onConfirm, onClose }: LocationPickerProps) {
  const { t } = useTranslation(['map', 'common']);
  const regionBounds = useRegionBounds();
  const location = useUserLocation();
  const mapRef = useRef<MapHandle>(null);
  const [searchText, setSearchText] = useState('');
  const [hasAskedForLocation, setHasAskedForLocation] = useState(false);
  // The pin is state of its own, so search and GPS work when the map cannot be drawn.
  const [placedPin, setPlacedPin] = useState(initialCoordinates);

  const pin = placedPin ?? (regionBounds && roundCoordinates(getCenter(regionBounds)));
  const initialBounds = placedPin ? getBoundsAround(placedPin, STREET_SPAN_DEGREES) : regionBounds;
  const isSearching = searchText.trim() !== '';

  function jumpTo(coordinates: Coordinates, spanDegrees: number) {
    setPlacedPin(roundCoordinates(coordinates));
    mapRef.current?.showBounds(getBoundsAround(coordinates, spanDegrees));
  }

  return (
    <Modal
      aria-label={t('picker.title')}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <View className="flex-1 bg-background">
        <HeaderBar className="gap-0.5 px-1.5">
          <IconButton
            icon="close"
            color="accent-text"
            label={t('common:actions.close')}
            onPress={onClose}
          />
          <Text
            role="heading"
            variant="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            className="flex-1"
          >
            {t('picker.title')}
          </Text>
        </HeaderBar>
        <View className="items-center bg-bar pb-3">
          <View className="w-full max-w-form px-4">
            <SearchBar
              value={searchText}
              onChangeText={setSearchText}
              maxLength={MAX_SEARCH_LENGTH}
              placeholder={t('picker.searchPlaceholder')}
            />
          </View>
        </View>
        <View className="flex-1">
          <View
            aria-hidden={isSearching}
            className={clsx('flex-1', isSearching && 'web:invisible')}
          >
            <View className="flex-1 bg-map-land">
              {initialBounds && (
                <MapSurface
                  ref={mapRef}
                  label={t('picker.hint')}
                  initialBounds={initialBounds}
                  userLocation={location.coordinates}
                  onPan={(center) => setPlacedPin(roundCoordinates(center))}
                  onPress={(coordinates) => {
                    setPlacedPin(roundCoordinates(coordinates));
                    mapRef.current?.panTo(coordinates);
                  }}
                />
              )}
              <CenterPin size={44} />
              <View className="absolute bottom-6 right-4">
                <LocateButton
                  isLocating={location.isLocating}
                  onPress={() => {
                    setHasAskedForLocation(true);
                    location.locate((coordinates) => jumpTo(coordinates, STREET_SPAN_DEGREES));
                  }}
                />
              </View>
            </View>
            <FooterBar>
              {hasAskedForLocation && <LocationNotice location={location} />}
              <View>
                {pin && <LocationCaption coordinates={pin} />}
                <Text variant="caption" color="muted">
                  {t('picker.hint')}
                </Text>
              </View>
              <Button
                label={t('picker.confirm')}
                disabled={!pin}
                onPress={() => pin && onConfirm(pin)}
              />
            </FooterBar>
          </View>
          {isSearching && (
            <View className="absolute inset-0">
              <AddressResults
                searchText={searchText.trim()}
                onSelect={(result) => {
                  Keyboard.dismiss();
                  setSearchText('');
                  jumpTo(result, VILLAGE_SPAN_DEGREES);
                }}
              />
            </View>
          )}
        </View>
      </View>
    </Modal>
  );
}
