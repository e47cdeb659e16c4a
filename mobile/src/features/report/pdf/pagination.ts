import { createSpacer, type Block } from './svg';

/** `header` is repeated on every page that holds one of `rows`. A row is never split. */
export interface Section {
  header: Block;
  rows: Block[];
}

const SECTION_GAP = 14;

/** Returns the blocks of each page. */
export function paginateSections(
  sections: Section[],
  pageHeight: number,
  firstPageHeight = pageHeight,
): Block[][] {
  const pages: Block[][] = sections.length > 0 ? [[]] : [];
  let remainingHeight = firstPageHeight;

  for (const { header, rows } of sections) {
    for (const [rowIndex, row] of rows.entries()) {
      const openingBlocks = [createSpacer(SECTION_GAP), header, row];
      const openingHeight = SECTION_GAP + header.height + row.height;
      const height = rowIndex === 0 ? openingHeight : row.height;
      if (height > remainingHeight) {
        pages.push(openingBlocks);
        remainingHeight = pageHeight - openingHeight;
      } else {
        pages.at(-1)?.push(...(rowIndex === 0 ? openingBlocks : [row]));
        remainingHeight -= height;
      }
    }
  }
  return pages;
}
