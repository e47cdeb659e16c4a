import type { BottomTabBarProps } from 'expo-router/js-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import House from 'lucide-react-native/icons/house';
import Plus from 'lucide-react-native/icons/plus';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { AppText } from '@/design/components/AppText';
import { Row } from '@/design/components/Layout';
import { SpringTouchable } from '@/design/components/SpringTouchable';
import { Touchable } from '@/design/components/Touchable';
import { createStylesHook, useTheme } from '@/design/theme';
import { durationsMs, radii, spacing, TAB_BAR_HEIGHT } from '@/design/tokens';
import { AddEntrySheet } from './AddEntrySheet';

/** Slot 2 belongs to the add button. */
export const TABS = [
  { name: 'index', icon: House, slotIndex: 0 },
  { name: 'diary', icon: BookOpen, slotIndex: 1 },
  { name: 'practice', icon: Stethoscope, slotIndex: 3 },
  { name: 'group', icon: Users, slotIndex: 4 },
] as const;
const SLOT_COUNT = 5;
const PILL = { width: 56, height: 30 };
const ADD_BUTTON_SIZE = 54;

export function TabBar({
  state,
  navigateToTab,
  insets,
  hasUnreadPosts,
}: BottomTabBarProps & { hasUnreadPosts: boolean }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const slotWidth = useWindowDimensions().width / SLOT_COUNT;
  const activeTab = TABS.find(({ name }) => name === state.routes[state.index]?.name) ?? TABS[0];
  const pillX = (activeTab.slotIndex + 0.5) * slotWidth - PILL.width / 2;
  const pillStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(pillX, { duration: durationsMs.medium }) }],
  }));

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <Animated.View style={[styles.pill, pillStyle]} />
      <Row role="tablist" aria-label={t('tabs.label')} style={styles.tabs}>
        {TABS.map(({ name, icon: Icon, slotIndex }) => {
          const route = state.routes.find((candidate) => candidate.name === name);
          const color = name === activeTab.name ? 'primary' : 'secondaryText';
          const label = t(`tabs.${name}`);
          const hasBadge = name === 'group' && hasUnreadPosts;
          return (
            route && (
              <Touchable
                key={name}
                role="tab"
                aria-selected={name === activeTab.name}
                label={hasBadge ? t('tabs.unread', { tab: label }) : label}
                onPress={() => navigateToTab(route.key)}
                style={[styles.tab, { left: slotIndex * slotWidth, width: slotWidth }]}
              >
                <View style={styles.icon}>
                  <Icon size={22} color={colors[color]} />
                  {hasBadge && <View style={styles.badge} />}
                </View>
                <AppText variant="small" color={color} allowFontScaling={false}>
                  {label}
                </AppText>
              </Touchable>
            )
          );
        })}
      </Row>
      <SpringTouchable
        label={t('newEntry.title')}
        onPress={() => setIsSheetOpen(true)}
        style={styles.addButton}
      >
        <Plus size={26} color={colors.onAccent} />
      </SpringTouchable>
      {isSheetOpen && <AddEntrySheet onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.divider, backgroundColor: colors.surface },
  tabs: { height: TAB_BAR_HEIGHT },
  tab: { position: 'absolute', top: 0, bottom: 0, alignItems: 'center', gap: 2, paddingTop: spacing.sm },
  icon: { ...PILL, alignItems: 'center', justifyContent: 'center' },
  pill: {
    ...PILL,
    position: 'absolute',
    top: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryTint,
  },
  badge: {
    position: 'absolute',
    top: 0,
    right: 10,
    width: 12,
    height: 12,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
  },
  addButton: {
    position: 'absolute',
    top: -10,
    alignSelf: 'center',
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
    // The ring separates the button from blue content that scrolls behind it.
    boxShadow: `0 6px 14px ${colors.primary}55, 0 0 0 4px ${colors.surface}`,
  },
}));
