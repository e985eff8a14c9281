import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';

import { useReviewComment } from '../hooks/useCommentMutations';
import type { ModeratedComment } from '../types';
import { CommentContent } from './CommentContent';

export function ModeratedCommentCard({ comment }: { comment: ModeratedComment }) {
  const { t } = useTranslation('comments');
  const navigation = useNavigation();
  const review = useReviewComment();
  const pendingReview = review.isPending && review.variables;

  const getReviewProps = (hidden: boolean) => ({
    isLoading: pendingReview && pendingReview.hidden === hidden,
    disabled: pendingReview && pendingReview.hidden !== hidden,
    onPress: () => review.mutate({ id: comment.id, hidden }),
    className: 'grow',
  });

  return (
    <Card role="article" className="gap-3">
      <Touchable
        role="link"
        onPress={() =>
          navigation.navigate('ProjectDetail', { projectId: comment.project_id, tab: 'comments' })
        }
        className="-my-3 min-h-11 flex-row items-center gap-1"
      >
        <Text variant="overline" numberOfLines={2} className="shrink">
          {comment.project_name}
        </Text>
        <Icon name="chevron-forward" size={14} color="muted" />
      </Touchable>
      <CommentContent comment={comment} />
      {comment.flag_count > 0 && (
        <Pill
          icon="flag"
          color="warning"
          label={t('moderation.flagCount', { count: comment.flag_count })}
        />
      )}
      <View className="flex-row flex-wrap gap-2.5">
        <Button
          variant="secondary"
          label={t(comment.hidden ? 'moderation.restore' : 'moderation.keep')}
          {...getReviewProps(false)}
        />
        {!comment.hidden && (
          <Button variant="danger" label={t('moderation.hide')} {...getReviewProps(true)} />
        )}
      </View>
    </Card>
  );
}
