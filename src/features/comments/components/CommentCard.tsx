import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Pill } from '@/components/Pill';
import { useSession } from '@/session/useSession';

import type { Comment } from '../types';
import { CommentContent } from './CommentContent';

type CommentCardProps = { comment: Comment; onOpenMenu: () => void };

export function CommentCard({ comment, onOpenMenu }: CommentCardProps) {
  const { t } = useTranslation('comments');
  const { isAdmin, isCitizen } = useSession();
  const canFlagOrBlock = comment.author !== null || !comment.flagged_by_viewer;
  const menuButton = (isAdmin || (isCitizen && canFlagOrBlock)) && (
    <IconButton
      icon="ellipsis-horizontal"
      color="muted"
      label={t('menu.open', { name: comment.author?.display_name ?? t('deletedAuthor') })}
      onPress={onOpenMenu}
      className="-my-1 -mr-2"
    />
  );
  return (
    <Card role="article" className="gap-2.5">
      <CommentContent comment={comment} accessory={menuButton} />
      {comment.hidden && <Pill icon="eye-off" color="danger" label={t('hidden')} />}
      {comment.flagged_by_viewer && <Pill icon="flag" color="warning" label={t('flaggedByYou')} />}
    </Card>
  );
}
