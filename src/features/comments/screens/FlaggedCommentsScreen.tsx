import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';

import { CommentList } from '../components/CommentList';
import { ModeratedCommentCard } from '../components/ModeratedCommentCard';
import { useModeratedCommentsQuery } from '../hooks/useCommentQueries';
import type { ModerationState } from '../types';

const STATES: ModerationState[] = ['flagged', 'hidden'];

export function FlaggedCommentsScreen() {
  const { t } = useTranslation('comments');
  const [state, setState] = useState<ModerationState>('flagged');
  const query = useModeratedCommentsQuery(state);

  return (
    <Screen title={t('moderation.title')} width="form">
      <View className="px-4 pt-4">
        <SegmentedControl
          label={t('moderation.stateLabel')}
          options={STATES.map((value) => ({ value, label: t(`moderation.states.${value}`) }))}
          value={state}
          onChange={setState}
        />
      </View>
      <CommentList
        key={state}
        query={query}
        renderComment={(comment) => <ModeratedCommentCard comment={comment} />}
        emptyState={
          <EmptyState
            illustration="hardHat"
            title={t(`moderation.empty.${state}.title`)}
            message={t(`moderation.empty.${state}.message`)}
          />
        }
      />
    </Screen>
  );
}
