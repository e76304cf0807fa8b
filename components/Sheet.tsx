import type { PropsWithChildren, ReactNode } from "react";
import { Modal, Pressable, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { HEADER_RADIUS } from "@/constants/layout";
import { useBlurListener } from "@/hooks/navigation/useBlurListener";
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
  useBlurListener(onClose);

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
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the bottom inset.
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingLeft: insets.left, paddingRight: insets.right }]}
      >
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
