import { memoize } from '@/domain/memoize';

export interface Font {
  size: number;
  isBold?: boolean;
}

/** Upper bounds of glyph widths in em that hold for Helvetica, Arial and Roboto. The first match applies. */
const GLYPH_WIDTHS_EM: [RegExp, number][] = [
  [/[ijlI.,:;!|'’·\s]/, 0.28],
  [/[frt()[\]"-]/, 0.36],
  [/[/\\*]/, 0.43],
  [/[mwMW@%&…—ÆæŒœ]/, 1.02],
  [/[A-ZÀ-Þ©®]/, 0.78],
  [/[a-z0-9à-ÿ]/, 0.575],
  [/[!-~ß−–±€„“”]/, 0.66],
  [/[\u00A1-\u1FFF\u3000-\uD7FF]/, 1.05],
];
/** The width of an emoji. */
const MAX_GLYPH_WIDTH_EM = 1.4;
const BOLD_WIDTH_RATIO = 1.07;
/** Text with more paragraphs is set as one, so that the longest note fits on a page. */
const MAX_PARAGRAPH_COUNT = 8;

const getGlyphWidthEm = memoize(
  (glyph: string) => GLYPH_WIDTHS_EM.find(([pattern]) => pattern.test(glyph))?.[1] ?? MAX_GLYPH_WIDTH_EM,
);

/** Overestimates slightly, because the phone's print engine chooses the font. */
export function measureText(text: string, { size, isBold }: Font): number {
  let widthEm = 0;
  for (const glyph of text) widthEm += getGlyphWidthEm(glyph);
  return widthEm * size * (isBold ? BOLD_WIDTH_RATIO : 1);
}

function fillLines(pieces: string[], separator: string, maxWidth: number, font: Font): string[] {
  const separatorWidth = measureText(separator, font);
  const lines: string[][] = [];
  let lineWidth = Infinity;
  for (const piece of pieces) {
    const pieceWidth = measureText(piece, font);
    lineWidth += separatorWidth + pieceWidth;
    if (lineWidth > maxWidth) {
      lines.push([]);
      lineWidth = pieceWidth;
    }
    lines.at(-1)?.push(piece);
  }
  return lines.map((line) => line.join(separator));
}

/** Breaks `text` into lines of at most `maxWidth`, between words where possible. */
export function wrapText(text: string, maxWidth: number, font: Font): string[] {
  if (!text.includes('\n') && measureText(text, font) <= maxWidth) return [text];

  const paragraphs = text.split('\n').filter((paragraph) => paragraph.trim() !== '');
  return (paragraphs.length > MAX_PARAGRAPH_COUNT ? [paragraphs.join(' ')] : paragraphs).flatMap(
    (paragraph) => {
      const words = paragraph
        .split(/[ \t\r]+/)
        .flatMap((word) => fillLines(Array.from(word), '', maxWidth, font));
      return fillLines(words, ' ', maxWidth, font);
    },
  );
}

export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00A0');
}
