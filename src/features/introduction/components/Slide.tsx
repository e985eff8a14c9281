import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Card } from '@/components/Card';
import { Illustration } from '@/components/Illustration';
import { ProgressBar } from '@/components/ProgressBar';
import { StatusPill } from '@/components/StatusPill';
import { Text } from '@/components/Text';
import { PROJECT_STATUSES } from '@/theme/statusStyles';

export const SLIDE_NAMES = ['map', 'progress', 'report'] as const;

const illustrations = { map: 'road', progress: 'bridge', report: 'camera' } as const;

function StatusLegend() {
  return (
    <View className="flex-row flex-wrap justify-center gap-2">
      {PROJECT_STATUSES.map((status) => (
        <StatusPill key={status} status={status} />
      ))}
    </View>
  );
}

function ProgressLegend() {
  const { t } = useTranslation();
  return (
    <Card className="gap-2">
      <ProgressBar actualPct={45} plannedPct={80} color="danger" />
      <View className="flex-row justify-between pr-[12%]">
        <Text variant="caption" weight="semibold" color="danger">
          {t('progress.actual')}
        </Text>
        <Text variant="caption" weight="semibold">
          {t('progress.planned')}
        </Text>
      </View>
    </Card>
  );
}

export function Slide({ name }: { name: (typeof SLIDE_NAMES)[number] }) {
  const { t } = useTranslation('introduction');
  return (
    <ScrollView contentContainerClassName="w-full max-w-[440px] grow items-center justify-center gap-3 self-center px-6 py-4">
      <Illustration name={illustrations[name]} width={232} />
      <Text role="heading" variant="title" className="mt-3 text-center">
        {t(`slides.${name}.title`)}
      </Text>
      <Text color="muted" className="text-center">
        {t(`slides.${name}.message`)}
      </Text>
      <View className="mt-2 min-h-20 self-stretch">
        {name === 'map' && <StatusLegend />}
        {name === 'progress' && <ProgressLegend />}
      </View>
    </ScrollView>
  );
}
