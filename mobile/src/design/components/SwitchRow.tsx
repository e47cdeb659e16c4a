import type { ReactNode } from 'react';
import { Switch } from 'react-native';
import { useTheme } from '../theme';
import { ListRow, type ListRowProps } from './ListRow';

interface Props extends Omit<ListRowProps, 'trailing' | 'onPress'> {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({ value, onChange, disabled, ...rowProps }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          trackColor={{ false: colors.outline, true: colors.primary }}
          thumbColor={colors.onHeader}
        />
      }
    />
  );
}
