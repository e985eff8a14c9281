import { View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';

/** A label on top of a picture, white on dark in both themes. */
export function MediaBadge({ label, icon }: { label: string; icon?: IconName }) {
  return (
    <View className="flex-row items-center gap-1 rounded-full bg-black/70 px-2 py-0.5">
      {icon && <Icon name={icon} size={11} color="white" />}
      <Text variant="small" weight="bold" maxFontSizeMultiplier={1.3} style={{ color: 'white' }}>
        {label}
      </Text>
    </View>
  );
}
