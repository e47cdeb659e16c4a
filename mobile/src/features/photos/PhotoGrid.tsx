import { FlashList } from '@shopify/flash-list';
import { groups, range } from 'd3-array';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '@/design/components/Layout';
import { Section } from '@/design/components/Section';
import { spacing, tabContentStyle } from '@/design/tokens';
import { getMonthStart, type LocalDate } from '@/domain/dates';
import type { Photo } from '@/domain/photos';
import { toLocalDate } from '@/domain/timeZones';
import { useLocale } from '@/providers/LocaleProvider';
import { PhotoTile } from './PhotoTile';

const COLUMN_COUNT = 3;

interface GridRow {
  key: string;
  /** Set on the first row of each month. */
  monthStart: LocalDate | null;
  photos: Photo[];
}

function createGridRows(photos: Photo[], timeZone: string): GridRow[] {
  const months = groups(photos, ({ takenAt }) => getMonthStart(toLocalDate(takenAt, timeZone)));
  return months.flatMap(([monthStart, monthPhotos]) =>
    range(0, monthPhotos.length, COLUMN_COUNT).map((offset) => ({
      key: `${monthStart} ${offset}`,
      monthStart: offset === 0 ? monthStart : null,
      photos: monthPhotos.slice(offset, offset + COLUMN_COUNT),
    })),
  );
}

export function PhotoGrid({ photos, header }: { photos: Photo[]; header: ReactNode }): ReactNode {
  const { formatDate, timeZone } = useLocale();
  return (
    <FlashList
      data={createGridRows(photos, timeZone)}
      keyExtractor={(row) => row.key}
      ListHeaderComponent={<Column gap="md">{header}</Column>}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={tabContentStyle}
      renderItem={({ item: row }) => (
        <Column gap="sm" style={styles.row}>
          {row.monthStart !== null && <Section title={formatDate(row.monthStart, 'monthYear')} />}
          <Row gap="sm" align="flex-start">
            {range(COLUMN_COUNT).map((index) => (
              <Column key={index} fill>
                {row.photos[index] && <PhotoTile photo={row.photos[index]} />}
              </Column>
            ))}
          </Row>
        </Column>
      )}
    />
  );
}

const styles = StyleSheet.create({ row: { paddingTop: spacing.sm } });
