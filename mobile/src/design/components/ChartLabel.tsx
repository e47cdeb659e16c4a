import type { ReactNode } from 'react';
import { Text } from 'react-native-svg';
import { useTheme } from '../theme';
import { textStyles } from '../tokens';

interface Props {
  x: number;
  y: number;
  textAnchor?: 'middle' | 'end';
  children: string | number;
}

export function ChartLabel(props: Props): ReactNode {
  const { fontFamily, fontSize } = textStyles.small;
  return (
    <Text
      fontFamily={fontFamily}
      fontSize={fontSize}
      fill={useTheme().colors.secondaryText}
      textAnchor="middle"
      {...props}
    />
  );
}
