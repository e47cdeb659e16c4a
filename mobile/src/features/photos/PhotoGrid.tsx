import { FlashList } from '@shopify/flash-list';
import { range } from 'd3-array';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '@/design/components/Layout';
import { spacing, tabContentStyle } from '@/design/tokens';
import type { Photo } from '@/domain/photos';
import { PhotoTile } from './PhotoTile';

const COLUMN_COUNT = 3;

/** One continuous grid, because headings per month would leave most rows of a typical diary half empty. */
export function PhotoGrid({ photos, header }: { photos: Photo[]; header: ReactNode }): ReactNode {
  const rows = range(0, photos.length, COLUMN_COUNT).map((offset) =>
    photos.slice(offset, offset + COLUMN_COUNT),
  );
  return (
    <FlashList
      data={rows}
      ListHeaderComponent={<Column gap="md">{header}</Column>}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={tabContentStyle}
      renderItem={({ item: row }) => (
        <Row gap="sm" align="flex-start" style={styles.row}>
          {range(COLUMN_COUNT).map((index) => (
            <Column key={index} fill>
              {row[index] && <PhotoTile photo={row[index]} />}
            </Column>
          ))}
        </Row>
      )}
    />
  );
}

const styles = StyleSheet.create({ row: { paddingTop: spacing.md } });
