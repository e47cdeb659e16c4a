import { useIsFocused, useRouter } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import BookOpen from 'lucide-react-native/icons/book-open';
import FileText from 'lucide-react-native/icons/file-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/design/components/AppText';
import { Banner } from '@/design/components/Banner';
import { Button } from '@/design/components/Button';
import { Card } from '@/design/components/Card';
import { Footnote } from '@/design/components/Footnote';
import { IconTile } from '@/design/components/IconTile';
import { Column, Row } from '@/design/components/Layout';
import { createStylesHook } from '@/design/theme';
import { spacing } from '@/design/tokens';
import { useIsShortScreen } from '@/design/useIsShortScreen';
import { useAccountState } from '@/providers/account';
import { useLocalDiaries } from '@/queries/localDiaries';
import { LegalLinks } from '../legal/LegalLinks';
import { WelcomeHills } from './WelcomeHills';

const BENEFITS = [
  { name: 'diary', icon: BookOpen, accent: 'primary' },
  { name: 'report', icon: FileText, accent: 'injection' },
  { name: 'privacy', icon: ShieldCheck, accent: 'checkIn' },
] as const;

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

      <Column gap="lg" style={styles.content}>
        {reason && (
          <Banner
            accent={reason === 'removalFailed' ? 'error' : 'primary'}
            message={t(`welcome.reasons.${reason}`)}
          />
        )}
        <Card>
          {BENEFITS.map(({ name, icon, accent }) => (
            <Row key={name} gap="md">
              <IconTile icon={icon} accent={accent} size={isShortScreen ? 32 : 40} />
              <Column fill>
                <AppText variant="bodyStrong">{t(`welcome.${name}.title`)}</AppText>
                {!isShortScreen && (
                  <AppText variant="caption" color="secondaryText">
                    {t(`welcome.${name}.message`)}
                  </AppText>
                )}
              </Column>
            </Row>
          ))}
        </Card>
        <View style={styles.disclaimer}>
          <Footnote text={t('common:disclaimer')} />
        </View>
        <Column gap="md">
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
