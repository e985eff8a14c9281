import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';

type PlayPromptProps = { caption: string; label: string; onPress: () => void };

/** Fills a StreamFrame whose stream is not playing. */
export function PlayPrompt({ caption, label, onPress }: PlayPromptProps) {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      className="flex-1 items-center justify-center gap-2.5 px-4"
    >
      <View className="h-14 w-14 items-center justify-center rounded-full bg-accent pl-1">
        <Icon name="play" size={26} color="on-accent" />
      </View>
      <Text variant="label" maxFontSizeMultiplier={1.5} className="text-center">
        {caption}
      </Text>
    </Touchable>
  );
}
