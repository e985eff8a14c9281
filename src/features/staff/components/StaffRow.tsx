import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { useSession } from '@/session/useSession';

import type { StaffMember } from '../services/staffService';

export function StaffRow({ member, onPress }: { member: StaffMember; onPress?: () => void }) {
  const { t } = useTranslation(['staff', 'common']);
  const isCurrentUser = useSession().profile?.id === member.id;
  return (
    <Card onPress={onPress} className="flex-row items-center gap-3">
      <Avatar name={member.display_name} size={44} />
      <View className="flex-1 gap-0.5">
        <Text variant="cardTitle" color={member.active ? 'foreground' : 'muted'} numberOfLines={2}>
          {member.display_name}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={1}>
          {member.email}
        </Text>
        <View className="mt-1.5 flex-row flex-wrap gap-1.5">
          <Pill
            label={t(`common:role.${member.role}`)}
            color={member.role === 'admin' ? 'info' : 'muted'}
          />
          {isCurrentUser && <Pill label={t('you')} color="success" />}
          {!member.active && <Pill label={t('inactive')} color="danger" icon="ban" />}
          {member.active && member.must_change_password && (
            <Pill label={t('temporaryPassword')} color="caution" icon="key" />
          )}
        </View>
      </View>
      {onPress && <Icon name="chevron-forward" size={18} color="muted" />}
    </Card>
  );
}
