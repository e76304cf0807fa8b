import { type PropsWithChildren, type ReactNode, useEffect } from "react";
import { BackHandler, Keyboard, Modal, Platform, StyleSheet, View } from "react-native";
import { FullWindowOverlay } from "react-native-screens";
import { useStore } from "zustand";
import { EmptyState } from "@/components/EmptyState";
import { useTheme } from "@/hooks/ui/useTheme";
import type { AppLock } from "@/services/lock/appLock";

/** Hides `children` while the app is locked. They stay mounted, so that no draft or link is lost. */
export function LockGate({
  appLock,
  children,
}: PropsWithChildren<{ appLock: AppLock }>): ReactNode {
  const { palette } = useTheme();
  const { isLocked, isCovered } = useStore(appLock);
  const isHidden = isLocked || isCovered;

  useEffect(() => appLock.startAutoLock(), [appLock]);
  useEffect(() => {
    if (isLocked) Keyboard.dismiss();
  }, [isLocked]);

  return (
    <>
      <View
        aria-hidden={isHidden}
        collapsable={false}
        style={[styles.content, isHidden && styles.hidden]}
      >
        {children}
      </View>
      {isHidden && (
        <TopLayer>
          <View style={[StyleSheet.absoluteFill, { backgroundColor: palette.background }]}>
            <EmptyState
              icon="lock-outline"
              title="Keepline is locked"
              message="Your journal is for your eyes only."
              action={isLocked ? { label: "Unlock", onPress: appLock.unlockApp } : undefined}
            />
          </View>
        </TopLayer>
      )}
    </>
  );
}

/** Renders above every modal. iOS cannot present a `Modal` while another modal is open. */
function TopLayer({ children }: PropsWithChildren): ReactNode {
  if (Platform.OS === "ios") return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label="App Lock"
      onRequestClose={() => BackHandler.exitApp()}
    >
      {children}
    </Modal>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0 },
});
