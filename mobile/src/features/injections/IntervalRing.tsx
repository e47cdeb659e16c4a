import { range } from 'd3-array';
import { arc } from 'd3-shape';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '@/design/theme';

interface Props {
  icon: LucideIcon;
  dayCount: number;
  elapsedDayCount: number;
}

const SIZE = 66;
const RADIUS = SIZE / 2;
const THICKNESS = 6;
const MAX_GAP_ANGLE = 0.13;
const drawArc = arc().cornerRadius(THICKNESS / 2);

/** One segment per day of the interval; the elapsed ones are filled. */
export function IntervalRing({ icon: Icon, dayCount, elapsedDayCount }: Props): ReactNode {
  const { colors } = useTheme();
  const dayAngle = (2 * Math.PI) / dayCount;
  const shape = {
    innerRadius: RADIUS - THICKNESS,
    outerRadius: RADIUS,
    padAngle: Math.min(MAX_GAP_ANGLE, dayAngle / 5),
  };
  return (
    <View style={styles.ring}>
      <Svg
        width={SIZE}
        height={SIZE}
        viewBox={`${-RADIUS} ${-RADIUS} ${SIZE} ${SIZE}`}
        style={StyleSheet.absoluteFill}
      >
        {range(dayCount).map((dayIndex) => (
          <Path
            key={dayIndex}
            d={
              drawArc({ ...shape, startAngle: dayIndex * dayAngle, endAngle: (dayIndex + 1) * dayAngle }) ??
              ''
            }
            fill={dayIndex < elapsedDayCount ? colors.injection : colors.injectionTint}
          />
        ))}
      </Svg>
      <Icon size={24} color={colors.injection} />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
});
