import { useTranslation } from 'react-i18next';
import { ScrollView, SectionList, View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { SignedOutState } from '@/components/ScreenStates';
import { Text } from '@/components/Text';
import { useHasPausedItems } from '@/offline';
import { useSession } from '@/session/useSession';

import { OutboxItemCard } from '../components/OutboxItemCard';
import { useOutboxEntries } from '../hooks/useOutboxEntries';

export function OutboxScreen() {
  const { t } = useTranslation('outbox');
  const { isSignedIn } = useSession();
  const entries = useOutboxEntries();
  const hasPausedItems = useHasPausedItems();

  if (!isSignedIn) {
    const text = hasPausedItems ? { title: t('pausedTitle'), message: t('pausedMessage') } : {};
    return (
      <Screen title={t('title')}>
        <ScrollView contentContainerClassName="grow">
          <SignedOutState {...text} />
        </ScrollView>
      </Screen>
    );
  }

  const sections = [
    { key: 'failed' as const, data: entries.filter(({ status }) => status === 'failed') },
    { key: 'waiting' as const, data: entries.filter(({ status }) => status !== 'failed') },
  ].filter(({ data }) => data.length > 0);

  return (
    <Screen title={t('title')} width="form">
      <SectionList
        sections={sections}
        keyExtractor={({ id }) => id}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={{ flexGrow: 1, padding: 16 }}
        renderSectionHeader={({ section }) => (
          <Text role="heading" variant="overline" className="px-1 pb-2 pt-2">
            {`${t(`sections.${section.key}`)} · ${section.data.length}`}
          </Text>
        )}
        renderSectionFooter={({ section }) =>
          section.key === 'waiting' ? (
            <Text variant="caption" color="muted" className="px-1 pb-3">
              {t('keepOpen')}
            </Text>
          ) : null
        }
        renderItem={({ item }) => (
          <View className="pb-3">
            <OutboxItemCard item={item} />
          </View>
        )}
        ListEmptyComponent={
          <EmptyState illustration="road" title={t('emptyTitle')} message={t('emptyMessage')} />
        }
        ListFooterComponent={hasPausedItems ? <Notice message={t('otherAccount')} /> : null}
      />
    </Screen>
  );
}
