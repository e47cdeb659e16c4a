import { Buffer } from 'buffer';
import { encode } from 'jpeg-js';
import { v5 as createUuidV5 } from 'uuid';
import type { DiaryRows } from '../accounts/createAccount';
import type { DemoDiary } from './demoDiary';

type Color = [red: number, green: number, blue: number];

/** A line segment with a radius that changes along it. `x` is the distance from the body's axis. */
interface Limb {
  from: { x: number; y: number; radius: number };
  to: Limb['from'];
}

const WIDTH_PX = 600;
const HEIGHT_PX = 800;
const FLOOR_Y = 700;
const SHIRT_TOP_Y = 196;
const WAISTLINE_Y = 420;
const JPEG_QUALITY = 85;
const DEFAULT_PHOTO_COUNT = 16;
const WALL_COLORS: Color[] = [
  [236, 226, 212],
  [216, 226, 234],
  [220, 230, 218],
];
const FLOOR_COLOR: Color = [196, 170, 140];
const SKIN_COLOR: Color = [226, 178, 148];
const SHIRT_COLOR: Color = [92, 138, 168];
const TROUSER_COLOR: Color = [48, 60, 86];
const HAIR_COLOR: Color = [92, 62, 46];

function createLimb(
  fromX: number,
  fromY: number,
  fromRadius: number,
  toX: number,
  toY: number,
  toRadius: number,
): Limb {
  return { from: { x: fromX, y: fromY, radius: fromRadius }, to: { x: toX, y: toY, radius: toRadius } };
}

/** Returns the shapes of a standing figure from back to front. Each is cut off outside `minY` to `maxY`. */
function createFigure(weightKg: number): { limb: Limb; color: Color; minY?: number; maxY?: number }[] {
  const waist = 58 + (weightKg - 85) * 1.7;
  return [
    { limb: createLimb(0, 106, 52, 0, 140, 54), color: HAIR_COLOR },
    { limb: createLimb(waist * 0.3 + 52, 232, waist * 0.2 + 10, waist + 52, 440, 15), color: SKIN_COLOR },
    {
      limb: createLimb(waist * 0.48, 430, waist * 0.54, 42, 730, 20),
      color: TROUSER_COLOR,
      minY: WAISTLINE_Y,
    },
    { limb: createLimb(0, 420, 40, 0, 430, 40), color: TROUSER_COLOR },
    {
      limb: createLimb(0, 270, waist * 0.4 + 42, 0, 410, waist + 2),
      color: SHIRT_COLOR,
      minY: SHIRT_TOP_Y,
      maxY: WAISTLINE_Y,
    },
    { limb: createLimb(0, 222, 28, waist * 0.3 + 50, 232, waist * 0.2 + 14), color: SHIRT_COLOR },
    { limb: createLimb(0, 160, 19, 0, 196, 22), color: SKIN_COLOR },
    { limb: createLimb(0, 116, 40, 0, 132, waist * 0.12 + 30), color: SKIN_COLOR },
  ];
}

/** Returns the share of the pixel that `limb` covers, from 0 to 1. */
function calculateCoverage({ from, to }: Limb, x: number, y: number): number {
  const deltaX = to.x - from.x;
  const deltaY = to.y - from.y;
  const projection = ((x - from.x) * deltaX + (y - from.y) * deltaY) / (deltaX ** 2 + deltaY ** 2);
  const progress = Math.min(Math.max(projection, 0), 1);
  const distance = Math.hypot(x - from.x - deltaX * progress, y - from.y - deltaY * progress);
  return Math.min(Math.max(from.radius + (to.radius - from.radius) * progress - distance, 0), 1);
}

function drawPortrait(weightKg: number, wallColor: Color): Uint8Array {
  const pixels = new Uint8Array(WIDTH_PX * HEIGHT_PX * 4);

  /** Paints the pixels at `x` on both sides of the axis. */
  function paintPixels(x: number, y: number, color: Color, opacity: number): void {
    for (const column of [WIDTH_PX / 2 - 1 - x, WIDTH_PX / 2 + x]) {
      const offset = (y * WIDTH_PX + column) * 4;
      color.forEach((value, channel) => {
        pixels[offset + channel] = value * opacity + (pixels[offset + channel] ?? 0) * (1 - opacity);
      });
    }
  }

  for (let y = 0; y < HEIGHT_PX; y++) {
    for (let x = 0; x < WIDTH_PX / 2; x++) paintPixels(x, y, y < FLOOR_Y ? wallColor : FLOOR_COLOR, 1);
  }
  for (const {
    limb,
    color,
    minY = limb.from.y - limb.from.radius,
    maxY = limb.to.y + limb.to.radius,
  } of createFigure(weightKg)) {
    for (let y = Math.floor(minY); y < maxY; y++) {
      for (let x = 0; x < WIDTH_PX / 2; x++) {
        const coverage = calculateCoverage(limb, x, y);
        if (coverage > 0) paintPixels(x, y, color, coverage);
      }
    }
  }

  // jpeg-js returns its result through the global Buffer, which browsers and Hermes lack.
  Object.assign(globalThis, { Buffer });
  return encode({ width: WIDTH_PX, height: HEIGHT_PX, data: pixels }, JPEG_QUALITY).data;
}

/** Returns drawn portraits, spread evenly over `weightEntries`, whose figure follows the weight. */
export function generateDemoPhotos(
  { weightEntries }: Pick<DemoDiary, 'weightEntries'>,
  photoCount = DEFAULT_PHOTO_COUNT,
): NonNullable<DiaryRows['photos']> {
  const interval = Math.ceil(weightEntries.length / photoCount);
  return weightEntries
    .filter((_, index) => (weightEntries.length - 1 - index) % interval === 0)
    .map(({ id, measuredAt, updatedAt, weightKg }, index) => ({
      id: createUuidV5('photo', id),
      takenAt: measuredAt,
      caption: null,
      updatedAt,
      bytes: drawPortrait(weightKg, WALL_COLORS[index % WALL_COLORS.length] ?? FLOOR_COLOR),
    }));
}
