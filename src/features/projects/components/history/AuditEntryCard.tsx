import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatDateTime } from '@/utils/dates';

import type { AuditEntry } from '../../types';
import { ChangeDetails } from './ChangeDetails';
import { ChangeReason } from './ChangeReason';

const eventStyles = {
  published: { color: 'success', icon: 'eye' },
  unpublished: { color: 'muted', icon: 'eye-off' },
  deleted: { color: 'danger', icon: 'trash' },
} as const;

export function AuditEntryCard({ entry }: { entry: AuditEntry }) {
  const { t } = useTranslation('projects');
  const navigation = useNavigation();
  const { change } = entry;
  const name = (
    <Text variant="cardTitle" className="shrink">
      {entry.project_name}
    </Text>
  );

  return (
    <Card className="mb-3 gap-2">
      <Text variant="caption" color="muted">
        {`${formatDateTime(change.created_at)} · ${change.author_name ?? t('audit.unknownAuthor')}`}
      </Text>
      {entry.project_exists ? (
        <Touchable
          role="link"
          onPress={() => navigation.navigate('ProjectDetail', { projectId: entry.project_id })}
          className="-my-2.5 min-h-11 flex-row items-center justify-between gap-2 py-2.5"
        >
          {name}
          <Icon name="chevron-forward" size={18} color="muted" />
        </Touchable>
      ) : (
        name
      )}
      {'new_value' in change ? (
        <ChangeDetails key={change.id} change={change} />
      ) : (
        <Pill label={t(`audit.${change.kind}`)} {...eventStyles[change.kind]} />
      )}
      <ChangeReason reason={change.reason} />
    </Card>
  );
}
