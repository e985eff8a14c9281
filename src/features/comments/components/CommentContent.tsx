import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Text } from '@/components/Text';
import { useSession } from '@/session/useSession';
import { formatRelativeTime } from '@/utils/dates';

import type { Comment } from '../types';

type CommentContentProps = {
  comment: Pick<Comment, 'author' | 'body' | 'created_at'>;
  /** At the right of the author's name. */
  accessory?: ReactNode;
};

export function CommentContent({ comment, accessory }: CommentContentProps) {
  const { t } = useTranslation('comments');
  const { profile } = useSession();
  const { author } = comment;
  const time = formatRelativeTime(comment.created_at);
  return (
    <View className="gap-2.5">
      <View className="flex-row items-center gap-3">
        <Avatar name={author?.display_name} imageUrl={author?.avatar_url} />
        <View className="flex-1">
          <Text
            variant="label"
            weight="bold"
            color={author ? 'foreground' : 'muted'}
            numberOfLines={2}
          >
            {author?.display_name ?? t('deletedAuthor')}
          </Text>
          <Text variant="caption" color="muted">
            {author && author.id === profile?.id ? `${t('you')} · ${time}` : time}
          </Text>
        </View>
        {accessory}
      </View>
      <Text selectable>{comment.body}</Text>
    </View>
  );
}
