import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { createStylesHook, useTheme } from '../theme';
import { spacing } from '../tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  onDelete: () => void;
  children: ReactNode;
}

/** A swipe to the left reveals Delete. Screen readers get Delete as an action of the row. */
export function SwipeableRow({ label, onPress, onDelete, children }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const isSwipedRef = useRef(false);

  // A virtualised list reuses this row for another entry, which must not appear swiped.
  useEffect(() => {
    if (isSwipedRef.current) swipeableRef.current?.reset();
    isSwipedRef.current = false;
  }, [label]);

  return (
    <Swipeable
      ref={swipeableRef}
      onSwipeableOpenStartDrag={() => {
        isSwipedRef.current = true;
      }}
      onSwipeableClose={() => {
        isSwipedRef.current = false;
      }}
      overshootRight={false}
      renderRightActions={(_progress, _translation, swipeable) => (
        <Touchable
          aria-hidden
          tabIndex={-1}
          label={t('delete')}
          onPress={() => {
            swipeable.close();
            onDelete();
          }}
          style={styles.deleteAction}
        >
          <Trash size={20} color={colors.error} />
          <AppText variant="small" color="error">
            {t('delete')}
          </AppText>
        </Touchable>
      )}
    >
      <View style={styles.background}>
        <Touchable
          label={label}
          onPress={() => {
            if (!isSwipedRef.current) onPress();
          }}
          accessibilityActions={[{ name: 'delete', label: t('delete') }]}
          onAccessibilityAction={() => onDelete()}
          style={styles.row}
        >
          {children}
        </Touchable>
      </View>
    </Swipeable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  background: { backgroundColor: colors.surface },
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  deleteAction: {
    minWidth: 88,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.errorTint,
  },
}));
