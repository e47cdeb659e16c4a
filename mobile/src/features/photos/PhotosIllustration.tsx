import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, G, Path, Rect, Svg } from 'react-native-svg';
import { ILLUSTRATION_SIZE, IllustrationFrame } from '@/design/components/IllustrationFrame';
import { useTheme } from '@/design/theme';
import { radii } from '@/design/tokens';

function PortraitCard({ transform }: { transform: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <G transform={transform}>
      <Rect
        transform="translate(-44 -56)"
        width={88}
        height={112}
        rx={14}
        fill={colors.surface}
        stroke={colors.photo}
        strokeWidth={2}
      />
      <Circle cy={-20} r={14} fill={colors.photoTint} />
      <Path d="M-28 38C-28 -8 28 -8 28 38Z" fill={colors.photoTint} />
    </G>
  );
}

export function PhotosIllustration(): ReactNode {
  const { colors } = useTheme();
  return (
    <IllustrationFrame>
      <Svg width={176} height={ILLUSTRATION_SIZE}>
        <Circle cx={84} cy={84} r={84} fill={colors.photoTint} />
        <PortraitCard transform="translate(58 90) rotate(-9)" />
        <PortraitCard transform="translate(116 82) rotate(7)" />
      </Svg>
      <View style={[styles.lock, { backgroundColor: colors.photo }]}>
        <Lock size={22} color={colors.onAccent} />
      </View>
    </IllustrationFrame>
  );
}

const styles = StyleSheet.create({
  lock: { position: 'absolute', right: 4, bottom: 12, padding: 11, borderRadius: radii.pill },
});
