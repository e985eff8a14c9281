import { clsx } from 'clsx';
import { Text, View } from 'react-native';

const MAX_DISPLAYED_COUNT = 99;

/** Decorative: the control that it sits on states the count in its label. */
export function CountBadge({ count, className }: { count: number; className?: string }) {
  if (count === 0) return null;
  return (
    <View
      aria-hidden
      className={clsx(
        'h-[18px] min-w-[18px] items-center justify-center rounded-full bg-badge px-1',
        className,
      )}
    >
      <Text allowFontScaling={false} className="font-bold text-overline text-white">
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}
