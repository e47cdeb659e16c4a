import { useIsFocused, useRouter } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/design/components/AppText';
import { Banner } from '@/design/components/Banner';
import { Button } from '@/design/components/Button';
import { Footnote } from '@/design/components/Footnote';
import { Column } from '@/design/components/Layout';
import { createStylesHook } from '@/design/theme';
import { spacing } from '@/design/tokens';
import { useIsShortScreen } from '@/design/useIsShortScreen';
import { useAccountState } from '@/providers/account';
import { useLocalDiaries } from '@/queries/localDiaries';
import { LegalLinks } from '../legal/LegalLinks';
import { BenefitsCard } from './BenefitsCard';
import { WelcomeHills } from './WelcomeHills';

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const router = useRouter();
  const isFocused = useIsFocused();
  const isShortScreen = useIsShortScreen();
  const accountState = useAccountState();
  const hasLocalDiary = Boolean(useLocalDiaries().data?.length);
  const reason = accountState.status === 'signedOut' ? accountState.reason : undefined;

  return (
    <ScrollView
      bounces={false}
      style={styles.screen}
      contentContainerStyle={[styles.page, { paddingBottom: insets.bottom }]}
    >
      {isFocused && <StatusBar style="light" />}
      <Column
        style={[styles.header, { paddingTop: insets.top + (isShortScreen ? spacing.sm : spacing.xxl) }]}
      >
        <AppText role="heading" variant="figure" color="onHeader">
          {t('common:appName')}
        </AppText>
        <AppText color="onHeader" style={styles.tagline}>
          {t('welcome.tagline')}
        </AppText>
      </Column>
      <WelcomeHills />

      <Column gap={isShortScreen ? 'md' : 'lg'} style={styles.content}>
        {reason && (
          <Banner
            accent={reason === 'removalFailed' ? 'error' : 'primary'}
            message={t(`welcome.reasons.${reason}`)}
          />
        )}
        <BenefitsCard />
        <View style={styles.disclaimer}>
          <Footnote text={t('common:disclaimer')} />
        </View>
        <Column gap={isShortScreen ? 'sm' : 'md'}>
          <Button label={t('signUp.action')} onPress={() => router.navigate('/sign-up')} />
          <Button
            label={t('signIn.action')}
            variant="secondary"
            onPress={() => router.navigate('/sign-in')}
          />
          <Column>
            {hasLocalDiary && (
              <Button
                label={t('localDiaries.link')}
                variant="text"
                onPress={() => router.navigate('/local-diaries')}
              />
            )}
            <LegalLinks />
          </Column>
        </Column>
      </Column>
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { backgroundColor: colors.background },
  page: { flexGrow: 1 },
  // The overlap hides a seam between the header and the drawing at fractional pixel heights.
  header: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    marginBottom: -1,
    paddingHorizontal: spacing.xl,
    backgroundColor: colors.header,
  },
  tagline: { fontSize: 18, lineHeight: 25 },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  disclaimer: { paddingHorizontal: spacing.sm },
}));
