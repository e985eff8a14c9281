import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useAddressSearch } from '@/features/region/hooks/useAddressSearch';
import type { GeocodeResult } from '@/features/region/services/regionService';

interface AddressResultsProps {
  searchText: string;
  onSelect: (result: GeocodeResult) => void;
}

export function AddressResults({ searchText, onSelect }: AddressResultsProps) {
  const { t } = useTranslation('map');
  const { results, isSearching } = useAddressSearch(searchText);
  const emptyMessage = results ? t('picker.noResults') : t('picker.searchUnavailable');

  return (
    <ScrollView
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      className="flex-1 bg-background"
      contentContainerClassName="w-full max-w-form self-center px-4 pb-8"
    >
      {results?.map((result, index) => (
        <Touchable
          // Two villages of one district can share a name.
          key={`${result.address} ${index}`}
          aria-label={result.address}
          onPress={() => onSelect(result)}
          className="min-h-14 flex-row items-center gap-3 border-b border-border py-2"
        >
          <Icon name="location-outline" color="muted" />
          <View className="flex-1">
            <Text variant="label">{result.village}</Text>
            <Text variant="caption" color="muted">
              {t('picker.district', { district: result.district })}
            </Text>
          </View>
        </Touchable>
      ))}
      {!results?.length && (
        <Text role="status" color="muted" className="py-8 text-center">
          {isSearching ? t('picker.searching') : emptyMessage}
        </Text>
      )}
    </ScrollView>
  );
}
