import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../theme';
import { AppText } from './AppText';
import { Row } from './Layout';

export function Footnote({ text, icon: Icon = Info }: { text: string; icon?: LucideIcon }): ReactNode {
  const { colors } = useTheme();
  return (
    <Row gap="sm" align="flex-start">
      <View>
        <Icon size={17} color={colors.secondaryText} />
      </View>
      <AppText variant="caption" color="secondaryText">
        {text}
      </AppText>
    </Row>
  );
}
