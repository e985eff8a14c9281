import { clsx } from 'clsx';
import { createContext, useContext } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { fontFamilies, type ColorName } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

const variants = {
  title: { className: 'text-title', weight: 'extrabold' },
  heading: { className: 'text-heading', weight: 'bold' },
  cardTitle: { className: 'text-card-title', weight: 'bold' },
  label: { className: 'text-body', weight: 'semibold' },
  body: { className: 'text-body', weight: 'regular' },
  caption: { className: 'text-caption', weight: 'regular' },
  small: { className: 'text-small', weight: 'regular' },
  overline: { className: 'text-overline uppercase tracking-[0.4px]', weight: 'bold' },
} as const;

const IsNestedContext = createContext(false);

export type TextProps = NativeTextProps & {
  variant?: keyof typeof variants;
  weight?: keyof typeof fontFamilies;
  color?: ColorName;
};

/** Size, weight and colour are props; `className` is for layout. Nested text inherits them. */
export function Text({ variant, weight, color, className, style, children, ...props }: TextProps) {
  const { colors } = useTheme();
  const isNested = useContext(IsNestedContext);
  const preset = isNested && !variant ? undefined : variants[variant ?? 'body'];
  const resolvedWeight = weight ?? preset?.weight;
  const defaultColor = variant === 'overline' ? 'muted' : 'foreground';
  const resolvedColor = color ?? (isNested ? undefined : defaultColor);

  return (
    <NativeText
      maxFontSizeMultiplier={2}
      className={clsx(preset?.className, className)}
      style={[
        resolvedWeight && { fontFamily: fontFamilies[resolvedWeight] },
        resolvedColor && { color: colors[resolvedColor] },
        style,
      ]}
      {...props}
    >
      <IsNestedContext value>{children}</IsNestedContext>
    </NativeText>
  );
}
