import { clsx } from 'clsx';
import { ActivityIndicator } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable, type TouchableProps } from '@/components/Touchable';
import { useTheme } from '@/theme/useTheme';

type PickerTileProps = Omit<TouchableProps, 'children'> & {
  icon: IconName;
  caption?: string;
  isLoading?: boolean;
};

/** The dashed tile that adds a file. */
export function PickerTile({ icon, caption, isLoading, className, ...props }: PickerTileProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-busy={isLoading}
      className={clsx(
        'items-center justify-center gap-1 rounded-control border border-dashed border-accent-text p-2',
        props.disabled && !isLoading && 'opacity-50',
        className,
      )}
      {...props}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors['accent-text']} />
      ) : (
        <Icon name={icon} size={24} color="accent-text" />
      )}
      {caption ? (
        <Text
          variant="caption"
          weight="semibold"
          color="accent-text"
          maxFontSizeMultiplier={1.5}
          className="text-center"
        >
          {caption}
        </Text>
      ) : null}
    </Touchable>
  );
}
