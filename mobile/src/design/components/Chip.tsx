import type { ReactNode } from 'react';
import { createStylesHook, useTheme, type Accent } from '../theme';
import { MIN_TARGET_SIZE, radii } from '../tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  /** `radio` for one choice out of several, `checkbox` for any number. */
  role: 'radio' | 'checkbox';
  selected: boolean;
  onPress: () => void;
  accent?: Accent;
}

export function Chip({ label, role, selected, onPress, accent = 'primary' }: Props): ReactNode {
  const styles = useStyles();
  const accentColor = useTheme().colors[accent];
  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={selected}
      onPress={onPress}
      style={[styles.chip, selected && { backgroundColor: accentColor, borderColor: accentColor }]}
    >
      <AppText variant="label" color={selected ? 'onAccent' : 'text'}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  chip: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
}));
