import type { PropsWithChildren } from 'react';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';

export function SectionCard({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <Card className="gap-3">
      <Text role="heading" variant="cardTitle">
        {title}
      </Text>
      {children}
    </Card>
  );
}
