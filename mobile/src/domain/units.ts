export const WEIGHT_UNITS = ['kg', 'lb'] as const;
export type WeightUnit = (typeof WEIGHT_UNITS)[number];

const KG_PER_UNIT: Record<WeightUnit, number> = { kg: 1, lb: 0.45359237 };

/** Rounds halves away from zero, so that a gain and a loss of the same size show the same digits. */
export function roundToDecimals(value: number, decimalCount: number): number {
  const factor = 10 ** decimalCount;
  // toFixed removes the binary representation error that would round 1.005 down.
  const magnitude = Math.round(Number((Math.abs(value) * factor).toFixed(6))) / factor;
  return value < 0 && magnitude > 0 ? -magnitude : magnitude;
}

/** Returns the stored value. Two decimals keep every one-decimal lb value unchanged. */
export function convertToKg(value: number, unit: WeightUnit): number {
  return roundToDecimals(value * KG_PER_UNIT[unit], 2);
}

/** Does not round; see `toDisplayWeight`. */
export function convertFromKg(weightKg: number, unit: WeightUnit): number {
  return weightKg / KG_PER_UNIT[unit];
}

export function toDisplayWeight(weightKg: number, unit: WeightUnit): number {
  return roundToDecimals(convertFromKg(weightKg, unit), 1);
}

/** Subtracts the displayed values, so that the difference agrees with the two figures beside it. */
export function calculateDisplayChange(startKg: number, endKg: number, unit: WeightUnit): number {
  return roundToDecimals(toDisplayWeight(endKg, unit) - toDisplayWeight(startKg, unit), 1);
}

export function calculatePercentChange(startKg: number, endKg: number): number {
  return roundToDecimals(((endKg - startKg) / startKg) * 100, 1);
}

/** Accepts a decimal comma or point in every language. Returns NaN for any other text. */
export function parseDecimal(text: string): number {
  const normalizedText = text.trim().replace(',', '.');
  return /^\d+\.?\d*$/.test(normalizedText) ? Number(normalizedText) : NaN;
}
