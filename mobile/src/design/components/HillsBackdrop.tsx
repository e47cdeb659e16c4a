import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../theme';

/** The blue header behind the top of a screen. Its lower 40% fades into the page. */
export function HillsBackdrop({ height }: { height: number }): ReactNode {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.backdrop}>
      <Svg width="100%" height={height} viewBox="0 0 390 320" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0.55" stopColor={colors.background} stopOpacity={0} />
            <Stop offset="0.99" stopColor={colors.background} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width={390} height={318} fill={colors.header} />
        <Path d="M0 162C90 166 140 130 210 100S340 92 390 52V318H0Z" fill={colors.headerHills} />
        <Path
          d="M0 220C120 200 200 160 280 124S360 114 390 104V318H0Z"
          fill={colors.onHeader}
          opacity={0.1}
        />
        <Rect width={390} height={320} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ backdrop: { position: 'absolute', top: 0, left: 0, right: 0 } });
