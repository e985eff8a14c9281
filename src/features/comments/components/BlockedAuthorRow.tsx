import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';

import { useUnblockAuthor } from '../hooks/useCommentMutations';
import type { CommentAuthor } from '../types';

export function BlockedAuthorRow({ author }: { author: CommentAuthor }) {
  const { t } = useTranslation('comments');
  const unblock = useUnblockAuthor();
  return (
    <Card isPadded={false} className="flex-row items-center gap-3 px-4 py-2.5">
      <Avatar name={author.display_name} imageUrl={author.avatar_url} />
      <Text variant="label" weight="bold" className="flex-1">
        {author.display_name}
      </Text>
      <Button
        variant="text"
        label={t('blocked.unblock')}
        aria-label={t('blocked.unblockName', { name: author.display_name })}
        isLoading={unblock.isPending}
        onPress={() => unblock.mutate(author)}
      />
    </Card>
  );
}
