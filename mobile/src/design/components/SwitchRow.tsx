import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Switch } from 'react-native';
import { useTheme } from '../theme';
import { Row } from './Layout';
import { ListRow, type ListRowProps } from './ListRow';

interface Props extends Omit<ListRowProps, 'trailing' | 'onPress'> {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({ value, onChange, disabled, ...rowProps }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Row gap="md">
      {/* The whole row toggles. Screen readers use the switch itself. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={styles.label}
      >
        <ListRow {...rowProps} />
      </Pressable>
      <Switch
        aria-label={rowProps.title}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        trackColor={{ false: colors.outline, true: colors.primary }}
        thumbColor={colors.onHeader}
        style={styles.switch}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 }, switch: { alignSelf: 'center' } });
