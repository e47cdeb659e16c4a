import { escape } from 'html-escaper';
import { wrapText, type Font } from './textLayout';

/** SVG markup that starts at y = 0, and the height that it takes. Lengths are in PDF points. */
export interface Block {
  height: number;
  svg: string;
}

export interface TextStyle extends Font {
  color: string;
}

export const CONTENT_WIDTH = 515;
/** For white paper. Tints and rules are darker than on screen, so that a laser printer keeps them. */
export const colors = {
  paper: '#FFFFFF',
  text: '#0F172A',
  secondaryText: '#4B596E',
  outline: '#8391A7',
  divider: '#D5DCE8',
  primary: '#1D58DB',
  injection: '#6D3FD9',
  injectionTint: '#E9E1FD',
  checkIn: '#0F766E',
};
export const textStyles = {
  title: { size: 19, isBold: true, color: colors.text },
  figure: { size: 13.5, isBold: true, color: colors.text },
  heading: { size: 11, isBold: true, color: colors.primary },
  body: { size: 9, color: colors.text },
  bodyBold: { size: 9, isBold: true, color: colors.text },
  note: { size: 8.5, color: colors.secondaryText },
  columnTitle: { size: 8, isBold: true, color: colors.secondaryText },
  bandLabel: { size: 8, isBold: true, color: colors.text },
  caption: { size: 8, color: colors.secondaryText },
} satisfies Record<string, TextStyle>;

const LINE_HEIGHT_RATIO = 1.3;

function roundLength(length: number): number {
  return Math.round(length * 100) / 100;
}

export function drawElement(name: string, attributes: Record<string, string | number>, content = ''): string {
  const attributeTexts = Object.entries(attributes).map(
    ([key, value]) => ` ${key}="${typeof value === 'number' ? roundLength(value) : escape(value)}"`,
  );
  return `<${name}${attributeTexts.join('')}>${content}</${name}>`;
}

// The next three run for every table cell or row, where `drawElement` would be several times slower.

/** `y` is the baseline. This is the only function that turns text into markup. */
export function drawText(
  text: string,
  x: number,
  y: number,
  { size, color, isBold }: TextStyle,
  anchor?: 'middle' | 'end',
): string {
  if (text === '') return '';
  const position = `x="${roundLength(x)}" y="${roundLength(y)}"${anchor ? ` text-anchor="${anchor}"` : ''}`;
  const font = `font-size="${size}"${isBold ? ' font-weight="bold"' : ''}`;
  return `<text ${position} ${font} fill="${color}">${escape(text)}</text>`;
}

export function drawRule(y: number, color: string, strokeWidth = 0.6, width = CONTENT_WIDTH): string {
  return `<path d="M0,${roundLength(y)}h${width}" stroke="${color}" stroke-width="${strokeWidth}"/>`;
}

export function translateSvg(svg: string, x: number, y: number): string {
  return `<g transform="translate(${roundLength(x)} ${roundLength(y)})">${svg}</g>`;
}

/** `height` excludes the offset `y`. */
export function createParagraph(text: string, width: number, style: TextStyle, x = 0, y = 0): Block {
  const lineHeight = style.size * LINE_HEIGHT_RATIO;
  const lines = wrapText(text, width, style);
  return {
    height: lines.length * lineHeight,
    svg: lines.map((line, index) => drawText(line, x, y + style.size + index * lineHeight, style)).join(''),
  };
}

/** Draws one line of a paragraph, without wrapping it. */
export function drawTextLine(text: string, style: TextStyle): string {
  return drawText(text, 0, style.size, style);
}

export function createSpacer(height: number): Block {
  return { height, svg: '' };
}

export function stackBlocks(blocks: Block[]): Block {
  return blocks.reduce(
    (stack, block) => ({
      height: stack.height + block.height,
      svg: stack.svg + translateSvg(block.svg, 0, stack.height),
    }),
    createSpacer(0),
  );
}

/** Draws `blocks` over one another, for blocks that are offset horizontally. */
export function overlayBlocks(blocks: Block[]): Block {
  return {
    height: Math.max(0, ...blocks.map(({ height }) => height)),
    svg: blocks.map(({ svg }) => svg).join(''),
  };
}
