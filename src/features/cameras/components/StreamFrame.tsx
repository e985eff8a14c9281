import type { PropsWithChildren } from 'react';

import { DarkSurface } from '@/features/media/components/DarkSurface';

export function StreamFrame({ children }: PropsWithChildren) {
  return <DarkSurface className="aspect-video w-full overflow-hidden">{children}</DarkSurface>;
}
