import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { type PropsWithChildren, type ReactNode, useEffect } from "react";
import { MenuSheetProvider } from "@/components/MenuSheetProvider";
import { SessionContext } from "@/context/SessionContext";
import { ToastProvider } from "@/context/ToastProvider";
import { useTheme } from "@/hooks/ui/useTheme";
import { useServices } from "@/hooks/useServices";
import { listDraftRoutes } from "@/services/drafts/draftKey";
import { type Session, startSession } from "@/services/session";
import { RootStack } from "./RootStack";

export function SessionRoot({
  session,
  children,
}: PropsWithChildren<{ session: Session }>): ReactNode {
  const services = useServices();
  const { isDark, palette } = useTheme();
  useEffect(() => startSession(services, session), [services, session]);

  const colors = { ...DefaultTheme.colors, background: palette.background };
  // An editor that was open when the app was killed opens again, with its draft.
  const routes = [{ name: "Tabs" }, ...listDraftRoutes(session.drafts)];
  return (
    <SessionContext value={session}>
      <ToastProvider>
        <MenuSheetProvider>
          <NavigationContainer
            theme={{ ...DefaultTheme, dark: isDark, colors }}
            initialState={{ routes }}
          >
            <RootStack />
            {children}
          </NavigationContainer>
        </MenuSheetProvider>
      </ToastProvider>
    </SessionContext>
  );
}
