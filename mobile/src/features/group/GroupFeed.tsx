import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard, StyleSheet } from 'react-native';
import type { Group, GroupPost } from '@/api/groupApi';
import { AppText } from '@/design/components/AppText';
import { EmptyState } from '@/design/components/EmptyState';
import { Column } from '@/design/components/Layout';
import { Spinner } from '@/design/components/Spinner';
import { TabScrollView } from '@/design/components/TabScrollView';
import { spacing } from '@/design/tokens';
import { toLocalDate } from '@/domain/timeZones';
import { formatDayLabel } from '@/i18n/relativeDates';
import { useLocale } from '@/providers/LocaleProvider';
import { GroupQueryFallback } from './GroupQueryFallback';
import { PostSheet } from './ModerationSheets';
import { PostItem } from './PostItem';
import { useMemberViews, type MemberView } from './useMemberViews';

interface Props {
  group: Group;
  query: UseInfiniteQueryResult<GroupPost[]>;
  /** Shown below the newest post. */
  footer: ReactNode;
}

// A new post scrolls into view only if the user is not reading older ones.
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

export function GroupFeed({ group, query, footer }: Props): ReactNode {
  const { t } = useTranslation('group');
  const { t: translateCommon } = useTranslation();
  const locale = useLocale();
  const members = useMemberViews(group);
  const [selection, setSelection] = useState<{ post: GroupPost; author: MemberView } | null>(null);
  const { data: posts, error, refetch, hasNextPage, isFetching, isFetchingNextPage, fetchNextPage } = query;

  if (!posts?.length) {
    const state = members.length === 1 ? 'noMembers' : 'noPosts';
    return (
      <TabScrollView>
        {posts ? (
          <EmptyState
            icon={MessageCircle}
            title={t(`feed.${state}.title`)}
            message={t(`feed.${state}.message`)}
          />
        ) : (
          <GroupQueryFallback error={error} refetch={refetch} />
        )}
        {footer}
      </TabScrollView>
    );
  }

  function renderPost(post: GroupPost, olderPost: GroupPost | undefined): ReactNode {
    // The posts and the members are fetched separately, so one can briefly be ahead of the other.
    const author = members.find(({ userId }) => userId === post.authorId);
    if (!author) return null;
    const date = toLocalDate(post.createdAt, locale.timeZone);
    const isFirstOfDay = !olderPost || toLocalDate(olderPost.createdAt, locale.timeZone) !== date;
    return (
      <>
        {isFirstOfDay && (
          <AppText variant="captionStrong" color="secondaryText" align="center">
            {formatDayLabel(date, 'weekdayDayMonth', locale, translateCommon)}
          </AppText>
        )}
        <PostItem
          post={post}
          author={author}
          onPress={() => {
            Keyboard.dismiss();
            setSelection({ post, author });
          }}
        />
      </>
    );
  }

  return (
    <>
      <FlatList
        inverted
        data={posts}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <Column gap="md" style={styles.row}>
            {renderPost(item, posts[index + 1])}
          </Column>
        )}
        ListHeaderComponent={<Column style={styles.row}>{footer}</Column>}
        ListFooterComponent={isFetchingNextPage ? <Spinner /> : undefined}
        onEndReached={() => {
          if (hasNextPage && !isFetching) void fetchNextPage();
        }}
        maintainVisibleContentPosition={SCROLL_ANCHOR}
        keyboardDismissMode="on-drag"
      />
      {selection && <PostSheet {...selection} role={group.role} onClose={() => setSelection(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
