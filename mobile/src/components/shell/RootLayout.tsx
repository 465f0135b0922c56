import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SessionFrame } from '@/components/cook/SessionFrame';
import { PremiumPrompt } from '@/components/premium/PremiumPrompt';
import { useLaunch } from '@/hooks/useLaunch';
import { startBackgroundWork } from '@/stores/background';
import { colors } from '@/theme';
import { QuestionSheet } from './QuestionSheet';
import { Toasts } from './Toasts';

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.ground } };

function App(): ReactElement {
  useEffect(() => startBackgroundWork(), []);
  return (
    <GestureHandlerRootView style={styles.fill}>
      <ThemeProvider value={THEME}>
        <StatusBar style="dark" />
        <SessionFrame>
          <Stack screenOptions={{ headerShown: false }} />
        </SessionFrame>
        <QuestionSheet />
        <PremiumPrompt />
        <Toasts />
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}

export function RootLayout(): ReactElement | null {
  return useLaunch() ? <App /> : null;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
