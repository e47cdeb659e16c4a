import type { ReactNode } from 'react';
import Svg, { Ellipse, G, Path } from 'react-native-svg';
import { useTheme } from '@/design/theme';
import { SILHOUETTE_SIZE } from './siteMarkers';

const RIGHT_HALF_PATH =
  'M-1 46H10V54C10 62 20 66 40 70C58 74 66 84 69 102L84 172C86 182 82 188 76 189S66 186 63 177L49 124C46 140 44 152 47 168C50 184 57 198 57 220C57 246 52 268 49 290C48 298 42 300 32 300S16 298 15 290L7 232C6 226 3 224 -1 224Z';

/** `children` are drawn in the coordinates of `SITE_MARKERS`. */
export function BodySilhouette({ scale = 1, children }: { scale?: number; children?: ReactNode }): ReactNode {
  const { width, height } = SILHOUETTE_SIZE;
  return (
    <Svg width={width * scale} height={height * scale} viewBox={`${-width / 2} 0 ${width} ${height}`}>
      <G fill={useTheme().colors.injectionTint}>
        <Ellipse cx={0} cy={27} rx={22} ry={27} />
        <Path d={RIGHT_HALF_PATH} />
        <Path d={RIGHT_HALF_PATH} transform="scale(-1 1)" />
      </G>
      {children}
    </Svg>
  );
}
