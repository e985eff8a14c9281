import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, View } from 'react-native';

import { hasStatus } from '@/api/ApiError';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { CardListSkeleton, SkeletonGroup } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { useTheme } from '@/theme/useTheme';

import { getImportErrorMessage } from '../getImportErrorMessage';

type PreviewProgressProps = { fileName: string; uploadedFraction: number };

export function PreviewProgress({ fileName, uploadedFraction }: PreviewProgressProps) {
  const { t } = useTranslation('imports');
  const { colors } = useTheme();
  return (
    <>
      <Card className="mx-4 mt-4 flex-row items-center gap-3">
        <ActivityIndicator aria-hidden color={colors['accent-text']} />
        <View className="flex-1">
          <Text variant="cardTitle" numberOfLines={1}>
            {fileName}
          </Text>
          <Text aria-live="polite" variant="caption" color="muted">
            {uploadedFraction < 1
              ? t('review.uploading', { percent: Math.round(uploadedFraction * 100) })
              : t('review.checking')}
          </Text>
        </View>
      </Card>
      <SkeletonGroup>
        <CardListSkeleton />
      </SkeletonGroup>
    </>
  );
}

type PreviewErrorProps = { error: unknown; onRetry: () => void; onChooseFile: () => void };

export function PreviewError({ error, onRetry, onChooseFile }: PreviewErrorProps) {
  const { t } = useTranslation(['imports', 'common']);
  const isFileRefused = hasStatus(error, 422) || hasStatus(error, 413);
  return (
    <ScrollView contentContainerClassName="grow">
      <EmptyState
        illustration="cone"
        title={isFileRefused ? t('review.fileRefused') : t('review.uploadFailed')}
        message={getImportErrorMessage(error)}
        action={
          isFileRefused
            ? { label: t('chooseAnotherFile'), icon: 'folder-open-outline', onPress: onChooseFile }
            : { label: t('common:actions.retry'), icon: 'refresh', onPress: onRetry }
        }
      />
    </ScrollView>
  );
}
