import { Text } from '@/components/Text';
import { formatRupiah } from '@/utils/numbers';

/** Scaled further, a trillion rupiah would wrap between two digits on a 360 px phone. */
const MAX_FONT_SCALE = 1.2;

export function HeadlineAmount({ amount }: { amount: number }) {
  return (
    <Text variant="title" maxFontSizeMultiplier={MAX_FONT_SCALE}>
      {formatRupiah(amount)}
    </Text>
  );
}
