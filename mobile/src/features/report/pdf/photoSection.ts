import { splitIntoChunks } from '@/domain/batches';
import type { ReportPhoto } from '@/domain/report';
import type { Section } from './pagination';
import { formatEntryDate, type ReportLocale } from './reportLocale';
import {
  CONTENT_WIDTH,
  createParagraph,
  createSpacer,
  drawElement,
  overlayBlocks,
  stackBlocks,
  textStyles,
} from './svg';
import { createHeading } from './table';

const PHOTOS_PER_ROW = 3;
const PHOTO_GAP = 30;
const PHOTO_HEIGHT = 202;

export function createPhotoSection(photos: ReportPhoto[], locale: ReportLocale): Section {
  const width = (CONTENT_WIDTH - (PHOTOS_PER_ROW - 1) * PHOTO_GAP) / PHOTOS_PER_ROW;
  const photoBlocks = photos.map(({ takenAt, caption, dataUri }, index) => {
    const x = (index % PHOTOS_PER_ROW) * (width + PHOTO_GAP);
    const svg = drawElement('image', { x, width, height: PHOTO_HEIGHT, href: dataUri });
    return stackBlocks([
      { height: PHOTO_HEIGHT + 3, svg },
      createParagraph(formatEntryDate(takenAt, locale), width, textStyles.bandLabel, x),
      createParagraph(caption ?? '', width, textStyles.caption, x),
      createSpacer(6),
    ]);
  });
  return {
    header: createHeading(locale.t('sections.photos')),
    rows: splitIntoChunks(photoBlocks, PHOTOS_PER_ROW).map(overlayBlocks),
  };
}
