import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../theme';
import { MIN_TARGET_SIZE, radii, spacing } from '../tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface Props<Value extends string> {
  label: string;
  /** `tab` when a segment switches the content below, `radio` when it sets a value. */
  role?: 'radio' | 'tab';
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  role = 'radio',
  options,
  value,
  onChange,
}: Props<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role={role === 'tab' ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            label={option.label}
            role={role}
            {...(role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected })}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <AppText variant="captionStrong" color={isSelected ? 'text' : 'secondaryText'} align="center">
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  // Segments wrap onto a second line when large text does not fit.
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radii.card,
    backgroundColor: colors.divider,
  },
  segment: {
    flexGrow: 1,
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 3,
    borderColor: colors.divider,
  },
  selectedSegment: { backgroundColor: colors.surface },
}));
