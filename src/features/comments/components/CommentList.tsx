import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, Ref } from 'react';
import { FlatList, View } from 'react-native';

import { loadNextPage, NextPageFooter } from '@/components/NextPageFooter';
import { QueryState } from '@/components/QueryState';
import { RowListSkeleton } from '@/components/RowListSkeleton';
import { useRefreshControl } from '@/components/useRefreshControl';

type CommentListProps<Item> = {
  query: UseInfiniteQueryResult<Item[]>;
  renderComment: (comment: Item) => ReactElement;
  emptyState: ReactElement;
  ref?: Ref<FlatList<Item>>;
};

/**
 * A paged list of comments with its loading, error and empty states. It is not a FlashList, whose
 * recycling would put a new comment last for screen readers.
 */
export function CommentList<Item extends { id: string }>({
  query,
  renderComment,
  emptyState,
  ref,
}: CommentListProps<Item>) {
  const refreshControl = useRefreshControl(query);

  const skeleton = (
    <View className="pt-4">
      <RowListSkeleton count={4} />
    </View>
  );

  return (
    <View className="flex-1 overflow-hidden">
      <QueryState query={query} skeleton={skeleton}>
        {(comments) => (
          <FlatList
            ref={ref}
            data={comments}
            keyExtractor={(comment) => comment.id}
            renderItem={({ item }) => <View className="px-4 pb-2.5">{renderComment(item)}</View>}
            contentContainerStyle={{ flexGrow: 1, paddingTop: 16, paddingBottom: 6 }}
            // Lets a keyboard scroll a list that holds no control.
            tabIndex={0}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            onEndReached={() => loadNextPage(query)}
            ListFooterComponent={<NextPageFooter query={query} />}
            ListEmptyComponent={emptyState}
          />
        )}
      </QueryState>
    </View>
  );
}
