import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { showToast } from '@/components/Toast';
import { useRegionQuery } from '@/features/region/hooks/useRegionQuery';

import { openDialer } from '../../services/externalApps';

export function EmergencyNotice() {
  const { t } = useTranslation('reports');
  const phoneNumber = useRegionQuery().data?.emergency_number;
  if (!phoneNumber) return null;

  return (
    <View className="mt-1">
      <Notice color="warning" title={t('emergency.title')} message={t('emergency.message')}>
        <Button
          variant="secondary"
          icon="call"
          label={t('emergency.call', { phoneNumber })}
          onPress={() =>
            openDialer(phoneNumber).catch(() => showToast(t('emergency.cannotCall'), 'error'))
          }
          className="mt-2"
        />
      </Notice>
    </View>
  );
}
