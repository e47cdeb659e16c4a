import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from '@/design/components/AppText';
import { Column } from '@/design/components/Layout';
import { useTheme } from '@/design/theme';
import { radii } from '@/design/tokens';
import type { MemberView } from './useMemberViews';

const AVATAR_SIZE = 38;

export function Avatar({ member, style }: { member: MemberView; style?: StyleProp<ViewStyle> }): ReactNode {
  const backgroundColor = useTheme().colors[`${member.accent}Tint`];
  const [initial] = member.name.trim().toUpperCase();
  return (
    <Column aria-hidden align="center" justify="center" style={[styles.avatar, { backgroundColor }, style]}>
      <AppText variant="bodyStrong" color={member.accent} allowFontScaling={false}>
        {initial}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  avatar: { width: AVATAR_SIZE, height: AVATAR_SIZE, borderRadius: radii.pill },
});
