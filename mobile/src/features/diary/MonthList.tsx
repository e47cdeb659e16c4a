import { FlashList } from '@shopify/flash-list';
import { groups } from 'd3-array';
import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardSegment } from '@/design/components/CardSegment';
import { Section } from '@/design/components/Section';
import { spacing, tabContentStyle } from '@/design/tokens';
import { getMonthStart, type LocalDate, type Timestamp } from '@/domain/dates';
import { toLocalDate } from '@/domain/timeZones';
import { useLocale } from '@/providers/LocaleProvider';
import { useIsAfterFrame } from '../navigation/useIsAfterFrame';

interface Props<Entry> {
  entries: Entry[];
  getTimestamp: (entry: Entry) => Timestamp;
  renderEntry: (entry: Entry) => ReactNode;
  header: ReactElement;
  onEndReached: () => void;
}

type ListItem<Entry> =
  | { type: 'month'; key: LocalDate }
  | { type: 'entry'; key: string; entry: Entry; isFirst: boolean; isLast: boolean };

/** A virtualised list with one card per month. */
export function MonthList<Entry extends { id: string }>({
  entries,
  getTimestamp,
  renderEntry,
  header,
  onEndReached,
}: Props<Entry>): ReactNode {
  const { formatDate, timeZone } = useLocale();
  // The header appears before the rows mount. `useDeferredValue` is no alternative: FlashList crashes when its
  // data changes in an interruptible render.
  const showsRows = useIsAfterFrame(useIsFocused());
  const months = groups(showsRows ? entries : [], (entry) =>
    getMonthStart(toLocalDate(getTimestamp(entry), timeZone)),
  );
  const items = months.flatMap(([monthStart, monthEntries]): ListItem<Entry>[] => [
    { type: 'month', key: monthStart },
    ...monthEntries.map((entry, index) => ({
      type: 'entry' as const,
      key: entry.id,
      entry,
      isFirst: index === 0,
      isLast: index === monthEntries.length - 1,
    })),
  ]);

  return (
    <FlashList
      testID="month-list"
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      ListHeaderComponent={header}
      onEndReached={showsRows ? onEndReached : undefined}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={tabContentStyle}
      renderItem={({ item }) =>
        item.type === 'month' ? (
          <View style={styles.month}>
            <Section title={formatDate(item.key, 'monthYear')} />
          </View>
        ) : (
          <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
            {renderEntry(item.entry)}
          </CardSegment>
        )
      }
    />
  );
}

const styles = StyleSheet.create({ month: { paddingVertical: spacing.sm } });
