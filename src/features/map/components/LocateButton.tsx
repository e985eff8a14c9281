import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { useTheme } from '@/theme/useTheme';

export function LocateButton({
  isLocating,
  onPress,
}: {
  isLocating: boolean;
  onPress: () => void;
}) {
  const { t } = useTranslation('map');
  const { colors } = useTheme();
  return isLocating ? (
    <View className="h-12 w-12 items-center justify-center rounded-full border border-border bg-card">
      <ActivityIndicator aria-label={t('location.locating')} color={colors.foreground} />
    </View>
  ) : (
    <IconButton variant="round" icon="locate" label={t('myLocation')} onPress={onPress} />
  );
}
