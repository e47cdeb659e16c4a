import { useIsFocused, useRouter } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/design/components/AppText';
import { HillsBackdrop } from '@/design/components/HillsBackdrop';
import { IconButton } from '@/design/components/IconButton';
import { Column, Row } from '@/design/components/Layout';
import { createStylesHook } from '@/design/theme';
import { spacing, tabContentStyle } from '@/design/tokens';
import { useLocale } from '@/providers/LocaleProvider';
import { useProfile } from '@/queries/profile';
import { SyncStatusButton } from '../sync/SyncStatusButton';
import { HomeCards } from './HomeCards';

const BACKDROP_HEIGHT = 280;

export function HomeScreen(): ReactNode {
  const { t } = useTranslation('home');
  const styles = useStyles();
  const router = useRouter();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { today, formatDate } = useLocale();
  const { displayName } = useProfile();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {isFocused && <StatusBar style="light" />}
      <ScrollView style={styles.page}>
        <HillsBackdrop height={BACKDROP_HEIGHT} />
        <Row gap="sm" style={styles.header}>
          <Column fill>
            <AppText variant="label" color="onHeader">
              {formatDate(today, 'weekdayDayMonth')}
            </AppText>
            <AppText role="heading" variant="screenTitle" color="onHeader" numberOfLines={2}>
              {t('greeting', { name: displayName })}
            </AppText>
          </Column>
          <SyncStatusButton />
          <IconButton
            label={t('settings')}
            icon={Settings}
            variant="onHeader"
            onPress={() => router.navigate('/settings')}
          />
        </Row>
        <View style={tabContentStyle}>
          <HomeCards />
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  // The status bar keeps its blue background while the cards scroll.
  screen: { flex: 1, backgroundColor: colors.header },
  page: { backgroundColor: colors.background },
  header: { paddingLeft: 20, paddingRight: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.md },
}));
