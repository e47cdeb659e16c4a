import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTheme } from '../theme';

export function Chevron(): ReactNode {
  return <ChevronRight size={20} color={useTheme().colors.secondaryText} />;
}
