import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { ScreenTitle } from '@/components/ScreenTitle';
import { useSession } from '@/session/useSession';

/** `year` is the year that the Summary link opens. */
export const ProjectsTitle = memo(function ProjectsTitle({ year }: { year?: number }) {
  const { t } = useTranslation(['projectList', 'common']);
  const navigation = useNavigation();
  const { isAdmin } = useSession();
  return (
    <ScreenTitle
      title={t('common:tabs.Projects')}
      action={
        <View className="flex-row flex-wrap gap-x-3">
          {isAdmin && (
            <Button
              variant="text"
              icon="cloud-upload-outline"
              label={t('import')}
              onPress={() => navigation.navigate('Import')}
            />
          )}
          <Button
            variant="text"
            icon="stats-chart"
            label={t('summary')}
            onPress={() => navigation.navigate('Summary', { year })}
          />
        </View>
      }
    />
  );
});
