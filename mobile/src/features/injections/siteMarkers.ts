import type { InjectionSite } from '@/domain/entities';

export const SILHOUETTE_SIZE = { width: 180, height: 300 };

export interface SiteMarker {
  site: InjectionSite;
  region: 'upperArm' | 'abdomen' | 'thigh';
  side: 'left' | 'right';
  /** From the silhouette's centre line. It is drawn as in a mirror, so the user's left is negative. */
  x: number;
  y: number;
}

/** In reading order. */
export const SITE_MARKERS: SiteMarker[] = [
  { site: 'upper_arm_left', region: 'upperArm', side: 'left', x: -60, y: 116 },
  { site: 'upper_arm_right', region: 'upperArm', side: 'right', x: 60, y: 116 },
  { site: 'abdomen_left', region: 'abdomen', side: 'left', x: -25, y: 174 },
  { site: 'abdomen_right', region: 'abdomen', side: 'right', x: 25, y: 174 },
  { site: 'thigh_left', region: 'thigh', side: 'left', x: -30, y: 254 },
  { site: 'thigh_right', region: 'thigh', side: 'right', x: 30, y: 254 },
];
