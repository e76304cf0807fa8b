import { NavigationContext } from "@react-navigation/native";
import { type PropsWithChildren, type ReactNode, useContext, useEffect } from "react";
import { Modal, Pressable, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { HEADER_RADIUS } from "@/constants/layout";
import { useTheme } from "@/hooks/ui/useTheme";
import { AppText } from "./AppText";
import { Column } from "./Column";
import { IconButton } from "./IconButton";

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose(): void;
}

/** A bottom sheet that is open while it is mounted. It shrinks to stay above the keyboard. */
export function Sheet({ title, onClose, children }: SheetProps): ReactNode {
  const { palette } = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useContext(NavigationContext);
  // A modal would stay above the screen that a link or share opens.
  useEffect(() => navigation?.addListener("blur", onClose), [navigation, onClose]);

  const sheetStyle = {
    marginTop: insets.top + 16,
    paddingBottom: insets.bottom + 16,
    backgroundColor: palette.background,
  };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType="fade"
      supportedOrientations={["portrait", "landscape"]}
      onRequestClose={onClose}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        style={[StyleSheet.absoluteFill, { backgroundColor: palette.scrim }]}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <Column
          // A flattened view would not receive VoiceOver's escape gesture from its children.
          collapsable={false}
          onAccessibilityEscape={onClose}
          style={[styles.sheet, sheetStyle]}
        >
          <View style={styles.bar}>
            <AppText role="heading" variant="section" numberOfLines={2} style={styles.title}>
              {title}
            </AppText>
            <IconButton label="Close" icon="close" onPress={onClose} />
          </View>
          {children}
        </Column>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: "flex-end", pointerEvents: "box-none" },
  sheet: {
    flexShrink: 1,
    gap: 12,
    paddingTop: 16,
    borderTopLeftRadius: HEADER_RADIUS,
    borderTopRightRadius: HEADER_RADIUS,
  },
  bar: { flexDirection: "row", alignItems: "center", gap: 12 },
  title: { flex: 1 },
});
