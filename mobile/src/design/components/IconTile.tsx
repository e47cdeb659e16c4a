import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTheme, type Accent } from '../theme';
import { Column } from './Layout';

interface Props {
  icon: LucideIcon;
  accent?: Accent;
  size?: number;
}

export function IconTile({ icon: Icon, accent = 'primary', size = 40 }: Props): ReactNode {
  const { colors } = useTheme();
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: size * 0.35,
    backgroundColor: colors[`${accent}Tint`],
  };
  return (
    <Column aria-hidden align="center" justify="center" style={tileStyle}>
      <Icon size={size * 0.52} color={colors[accent]} />
    </Column>
  );
}
