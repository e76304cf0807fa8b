import { type PropsWithChildren, type ReactNode, useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { LockGate } from "@/components/lock/LockGate";
import { ServicesContext } from "@/context/ServicesContext";
import { ThemeProvider } from "@/context/ThemeProvider";
import { useBundledFonts } from "@/hooks/launch/useBundledFonts";
import { useLaunch } from "@/hooks/launch/useLaunch";
import { useServices } from "@/hooks/useServices";
import type { Preferences } from "@/services/session";
import type { Services } from "@/types/services";
import { ErrorBoundary } from "./launch/ErrorBoundary";
import { RecoveryScreen } from "./launch/RecoveryScreen";
import { SessionRoot } from "./navigation/SessionRoot";

/** `children` render above the screens, with access to the open journal. */
export function App({ services, children }: PropsWithChildren<{ services: Services }>): ReactNode {
  const areFontsReady = useBundledFonts();
  const { result, retryLaunch } = useLaunch(services);
  const isReady = areFontsReady && result !== undefined;

  // The splash screen stays until the first frame has the right fonts and theme.
  useEffect(() => {
    if (isReady) services.systemUi.hideSplashScreen();
  }, [services, isReady]);
  if (!isReady) return null;

  const { preferences, session, isSchemaNewer } = result;
  const content = session ? (
    <ErrorBoundary>
      <SessionRoot session={session}>{children}</SessionRoot>
    </ErrorBoundary>
  ) : (
    <RecoveryScreen cause={isSchemaNewer ? "newerSchema" : "unreadable"} onRetry={retryLaunch} />
  );
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            {preferences ? (
              <PreferencesRoot preferences={preferences}>{content}</PreferencesRoot>
            ) : (
              <ThemeProvider appearance="system" systemUi={services.systemUi}>
                {content}
              </ThemeProvider>
            )}
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}

function PreferencesRoot({
  preferences,
  children,
}: PropsWithChildren<{ preferences: Preferences }>): ReactNode {
  const { systemUi } = useServices();
  const appearance = useStore(preferences.settings, (settings) => settings.appearance);
  return (
    <ThemeProvider appearance={appearance} systemUi={systemUi}>
      <LockGate appLock={preferences.appLock}>{children}</LockGate>
    </ThemeProvider>
  );
}
