import { group } from 'd3-array';
import { addDays, type LocalDate } from './dates';
import type { DosePeriod } from './dosePeriods';

export interface DoseBand {
  period: DosePeriod;
  x: number;
  width: number;
  /** Concurrent medications get separate lanes; successive ones share a lane. */
  laneIndex: number;
}

function assignLanes(periods: DosePeriod[]): DosePeriod[][] {
  const lanes: DosePeriod[][] = [];
  for (const medicationPeriods of group(periods, (period) => period.medicationId).values()) {
    const startDate = medicationPeriods[0]?.startDate ?? '';
    const freeLane = lanes.find((lane) => lane.every((period) => period.lastInjectionDate < startDate));
    if (freeLane) freeLane.push(...medicationPeriods);
    else lanes.push(medicationPeriods);
  }
  return lanes;
}

/** `getDayStartX` is clamped to the chart. Periods outside the chart get no band. */
export function calculateDoseBands(
  periods: DosePeriod[],
  getDayStartX: (date: LocalDate) => number,
): DoseBand[] {
  const getEndX = (period: DosePeriod): number => getDayStartX(addDays(period.endDate, 1));
  const visiblePeriods = periods.filter((period) => getEndX(period) > getDayStartX(period.startDate));
  return assignLanes(visiblePeriods)
    .flatMap((lane, laneIndex) =>
      lane.map((period, index) => {
        const x = getDayStartX(period.startDate);
        const nextPeriod = lane[index + 1];
        const endX = Math.min(getEndX(period), nextPeriod ? getDayStartX(nextPeriod.startDate) : Infinity);
        return { period, x, width: endX - x, laneIndex };
      }),
    )
    .filter((band) => band.width > 0);
}
