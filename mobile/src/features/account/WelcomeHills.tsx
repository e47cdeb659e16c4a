import { useId, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Circle, Defs, LinearGradient, Path, Rect, Stop, Svg } from 'react-native-svg';
import { themes, useTheme } from '@/design/theme';
import { useIsShortScreen } from '@/design/useIsShortScreen';

const VIEW_WIDTH = 390;
const VIEW_HEIGHT = 300;
/** The part of the drawing above the content. The rest fades out behind it. */
const EXPOSED_HEIGHTS = { regular: 168, short: 144 };
const TRAIL_PATH = 'M0 132C50 134 100 126 150 103S220 68 240 63C285 48 315 58 346 52';
const MILESTONES = [
  { cx: 61, cy: 129 },
  { cx: 150, cy: 103 },
  { cx: 240, cy: 63 },
];
const FLAG_COLOR = themes.dark.colors.photo;

/** The app's motif: a dotted trail with milestones that climbs over hills to a flag. */
export function WelcomeHills(): ReactNode {
  const { colors } = useTheme();
  const gradientId = useId();
  const { width } = useWindowDimensions();
  const exposedHeight = EXPOSED_HEIGHTS[useIsShortScreen() ? 'short' : 'regular'];
  const scale = width / VIEW_WIDTH;
  return (
    <View aria-hidden style={{ height: exposedHeight * scale }}>
      <Svg
        width={width}
        height={VIEW_HEIGHT * scale}
        viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
        style={styles.drawing}
      >
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0.42" stopColor={colors.background} stopOpacity={0} />
            <Stop offset="0.97" stopColor={colors.background} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width={VIEW_WIDTH} height={296} fill={colors.header} />
        <Path d={`${TRAIL_PATH}S378 36 390 26V296H0Z`} fill={colors.headerHills} />
        <Path d="M0 170C110 152 220 140 290 104S360 90 390 84V296H0Z" fill={colors.onHeader} opacity={0.1} />
        <Rect width={VIEW_WIDTH} height={VIEW_HEIGHT} fill={`url(#${gradientId})`} />
        <Path
          d={TRAIL_PATH}
          fill="none"
          stroke={colors.onHeader}
          strokeWidth={3}
          strokeLinecap="round"
          strokeDasharray="1 9"
        />
        {MILESTONES.map((center) => (
          <Circle key={center.cx} {...center} r={7} fill={colors.onHeader} />
        ))}
        <Path
          d="M346 52V8L370 18L346 28"
          fill={FLAG_COLOR}
          stroke={FLAG_COLOR}
          strokeWidth={3}
          strokeLinejoin="round"
        />
        <Circle cx={346} cy={52} r={7} fill={FLAG_COLOR} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ drawing: { position: 'absolute' } });
