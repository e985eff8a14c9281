import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { SettingsGroup, SettingsRow } from '@/components/SettingsList';
import { Sheet } from '@/components/Sheet';
import { useSession } from '@/session/useSession';

import {
  useBlockAuthor,
  useDeleteComment,
  useFlagComment,
  useReviewComment,
} from '../hooks/useCommentMutations';
import type { Comment } from '../types';

type CommentMenuProps = { comment: Comment; isVisible: boolean; onClose: () => void };

/** What the user may do with one comment, and the confirmations for it. */
export function CommentMenu({ comment, isVisible, onClose }: CommentMenuProps) {
  const { t } = useTranslation(['comments', 'common']);
  const { profile, isAdmin, isCitizen } = useSession();
  const [dialog, setDialog] = useState<'delete' | 'block' | null>(null);
  const deletion = useDeleteComment();
  const block = useBlockAuthor();
  const { mutate: flagComment } = useFlagComment();
  const { mutate: reviewComment } = useReviewComment();

  const { id, author, hidden } = comment;
  const name = author?.display_name ?? t('deletedAuthor');
  const isOwn = isCitizen && author?.id === profile?.id;
  const canReport = isCitizen && !isOwn;

  const closeThen = (action: () => void) => () => {
    onClose();
    action();
  };

  function closeDialog() {
    setDialog(null);
    deletion.reset();
    block.reset();
  }

  return (
    <>
      <Sheet isVisible={isVisible} title={t('menu.title', { name })} onClose={onClose}>
        <SettingsGroup>
          {isOwn && (
            <SettingsRow
              icon="trash-outline"
              label={t('menu.delete')}
              isDestructive
              accessory={null}
              onPress={closeThen(() => setDialog('delete'))}
            />
          )}
          {canReport && !comment.flagged_by_viewer && (
            <SettingsRow
              icon="flag-outline"
              label={t('menu.flag')}
              description={t('menu.flagHint')}
              accessory={null}
              onPress={closeThen(() => flagComment(id))}
            />
          )}
          {canReport && author && (
            <SettingsRow
              icon="ban-outline"
              label={t('menu.block', { name })}
              description={t('menu.blockHint')}
              accessory={null}
              onPress={closeThen(() => setDialog('block'))}
            />
          )}
          {isAdmin && (
            <SettingsRow
              icon={hidden ? 'eye-outline' : 'eye-off-outline'}
              label={t(hidden ? 'menu.restore' : 'menu.hide')}
              description={t(hidden ? 'menu.restoreHint' : 'menu.hideHint')}
              accessory={null}
              onPress={closeThen(() => reviewComment({ id, hidden: !hidden }))}
            />
          )}
        </SettingsGroup>
      </Sheet>
      <ConfirmDialog
        isVisible={dialog === 'delete'}
        title={t('deletion.title')}
        message={t('deletion.message')}
        confirmLabel={t('common:actions.delete')}
        isDestructive
        isLoading={deletion.isPending}
        error={deletion.error}
        onConfirm={() => deletion.mutate(id, { onSuccess: closeDialog })}
        onCancel={closeDialog}
      />
      {author && (
        <ConfirmDialog
          isVisible={dialog === 'block'}
          title={t('block.title', { name })}
          message={t('block.message')}
          confirmLabel={t('block.confirm')}
          isDestructive
          isLoading={block.isPending}
          error={block.error}
          onConfirm={() => block.mutate(author, { onSuccess: closeDialog })}
          onCancel={closeDialog}
        />
      )}
    </>
  );
}
