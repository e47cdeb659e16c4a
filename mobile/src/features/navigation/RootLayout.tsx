import { Manrope_400Regular } from '@expo-google-fonts/manrope/400Regular';
import { Manrope_600SemiBold } from '@expo-google-fonts/manrope/600SemiBold';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { useFonts } from 'expo-font';
import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmProvider } from '@/design/components/ConfirmProvider';
import { ToastProvider } from '@/design/components/ToastProvider';
import { useTheme } from '@/design/theme';
import { useAccountState } from '@/providers/account';
import { useServices } from '@/providers/services';
import { useReminderCancellation } from '../reminders/useReminderCancellation';

export function RootLayout(): ReactNode {
  const { colors, colorScheme } = useTheme();
  const { systemUi } = useServices();
  const { status } = useAccountState();
  const [areFontsLoaded, fontError] = useFonts({ Manrope_400Regular, Manrope_600SemiBold, Manrope_700Bold });
  const isReady = status !== 'loading' && (areFontsLoaded || fontError !== null);
  useReminderCancellation();

  useEffect(() => {
    if (isReady) systemUi.hideSplashScreen();
  }, [isReady, systemUi]);

  if (!isReady) return null;

  const isDark = colorScheme === 'dark';
  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
  return (
    <ThemeProvider value={navigationTheme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <SafeAreaProvider>
        {/* A dialog or toast can name diary content, so it must not outlast the auth session. */}
        <ToastProvider resetKey={status}>
          <ConfirmProvider resetKey={status}>
            <Stack screenOptions={{ headerShown: false }}>
              <Stack.Protected guard={status === 'signedIn'}>
                <Stack.Screen name="(signed-in)" />
              </Stack.Protected>
              <Stack.Protected guard={status === 'signedOut'}>
                <Stack.Screen name="(public)" />
              </Stack.Protected>
              <Stack.Protected guard={status === 'databaseError'}>
                <Stack.Screen name="database-error" />
              </Stack.Protected>
            </Stack>
          </ConfirmProvider>
        </ToastProvider>
      </SafeAreaProvider>
    </ThemeProvider>
  );
}
