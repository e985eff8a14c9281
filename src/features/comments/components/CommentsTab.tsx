import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type FlatList } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { useSession } from '@/session/useSession';

import { useCommentsQuery } from '../hooks/useCommentQueries';
import type { Comment } from '../types';
import { CommentCard } from './CommentCard';
import { CommentComposer } from './CommentComposer';
import { CommentList } from './CommentList';
import { CommentMenu } from './CommentMenu';
import { KeyboardDock } from './KeyboardDock';
import { SignInPrompt } from './SignInPrompt';

export function CommentsTab({ projectId }: { projectId: string }) {
  const { t } = useTranslation('comments');
  const { isCitizen } = useSession();
  const query = useCommentsQuery(projectId);
  const listRef = useRef<FlatList<Comment>>(null);
  // The comment outlives `isVisible`, for the closing animation and the confirmation dialogs.
  const [menu, setMenu] = useState<{ comment: Comment; isVisible: boolean }>();

  return (
    <View className="flex-1">
      <CommentList
        ref={listRef}
        query={query}
        renderComment={(comment) => (
          <CommentCard comment={comment} onOpenMenu={() => setMenu({ comment, isVisible: true })} />
        )}
        emptyState={
          <EmptyState illustration="road" title={t('empty.title')} message={t('empty.message')} />
        }
      />
      <KeyboardDock>
        <View className="border-t border-border bg-background px-4 py-3">
          {isCitizen ? (
            <CommentComposer
              key={projectId}
              projectId={projectId}
              onPosted={() => listRef.current?.scrollToOffset({ offset: 0, animated: true })}
            />
          ) : (
            <SignInPrompt />
          )}
        </View>
      </KeyboardDock>
      {menu && <CommentMenu {...menu} onClose={() => setMenu({ ...menu, isVisible: false })} />}
    </View>
  );
}
