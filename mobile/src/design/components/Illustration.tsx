import type { LucideIcon } from 'lucide-react-native';
import { useId, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, ClipPath, G, Path } from 'react-native-svg';
import { createStylesHook, useTheme, type Accent } from '../theme';
import { ILLUSTRATION_SIZE, IllustrationFrame } from './IllustrationFrame';

const RADIUS = ILLUSTRATION_SIZE / 2;

/** The path over hills, with `icon` on a card above it. */
export function Illustration({
  icon: Icon,
  accent = 'primary',
}: {
  icon: LucideIcon;
  accent?: Accent;
}): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const clipId = useId();
  const color = colors[accent];
  return (
    <IllustrationFrame>
      <Svg width={ILLUSTRATION_SIZE} height={ILLUSTRATION_SIZE}>
        <ClipPath id={clipId}>
          <Circle cx={RADIUS} cy={RADIUS} r={RADIUS} />
        </ClipPath>
        <G clipPath={`url(#${clipId})`}>
          <Circle cx={RADIUS} cy={RADIUS} r={RADIUS} fill={colors[`${accent}Tint`]} />
          <Path d="M0 108C30 88 56 112 90 100S144 66 168 74V168H0Z" fill={color} opacity={0.1} />
          <Path d="M0 140C44 146 70 136 98 124S146 106 168 110V168H0Z" fill={color} opacity={0.16} />
          <Path
            d="M0 140C44 146 70 136 98 124S146 106 168 110"
            fill="none"
            stroke={color}
            strokeWidth={2.5}
            strokeLinecap="round"
            strokeDasharray="1 8"
          />
          <Circle cx={50} cy={140} r={5} fill={color} />
          <Circle cx={136} cy={111} r={5} fill={colors.surface} stroke={color} strokeWidth={2} />
        </G>
      </Svg>
      <View style={[styles.card, { borderColor: color }]}>
        <Icon size={36} strokeWidth={1.7} color={color} />
      </View>
    </IllustrationFrame>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    position: 'absolute',
    top: 32,
    left: 46,
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 22,
    borderWidth: 2,
    backgroundColor: colors.surface,
    transform: [{ rotate: '-6deg' }],
  },
}));
