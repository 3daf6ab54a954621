import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ExportHost } from '@/features/export/export-host';
import { ShotDialogHost } from '@/features/production/shot-dialog-host';
import { keepSavingWhileSignedIn } from '@/features/saving/workspace';
import { queryClient, refreshResources } from '@/features/server-data/query-client';
import { RequireSession } from '@/features/sign-in/require-session';
import { followSavedSession, useSignInState } from '@/features/sign-in/session';
import { onReconnect } from '@/platform/reconnect';
import { OverlayHost } from '@/ui/overlay/overlay';
import { ToastHost } from '@/ui/toast';
import { colors, fonts } from '@/ui/tokens';

/** Every other route needs someone to be signed in, so a new one cannot forget to ask. */
const PUBLIC_ROUTES = ['sign-in', 'invite/[token]'];

const theme = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.backdrop } };

// A swipe from the edge is a stroke, not a way back.
const screenOptions = { headerShown: false, gestureEnabled: false };

function screenLayout({ route, children }: { route: { name: string }; children: ReactNode }) {
  if (PUBLIC_ROUTES.includes(route.name)) return <OverlayHost>{children}</OverlayHost>;
  return (
    <RequireSession>
      <OverlayHost>
        {children}
        <ExportHost />
        <ShotDialogHost />
      </OverlayHost>
    </RequireSession>
  );
}

/** What surrounds every screen. The router itself provides the safe area. */
export function AppFrame() {
  const [fontsLoaded, fontError] = useFonts({
    [fonts.regular]: Inter_400Regular,
    [fonts.semibold]: Inter_600SemiBold,
  });
  const restored = useSignInState((state) => state.restored);
  useEffect(followSavedSession, []);
  useEffect(keepSavingWhileSignedIn, []);
  useEffect(() => onReconnect(() => void refreshResources()), []);

  if (!restored || !(fontsLoaded || fontError)) return null;
  return (
    <GestureHandlerRootView style={styles.root}>
      <QueryClientProvider client={queryClient}>
        <ThemeProvider value={theme}>
          <StatusBar style="light" />
          <Stack screenOptions={screenOptions} screenLayout={screenLayout} />
          <ToastHost />
        </ThemeProvider>
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.backdrop } });
