import type { PropsWithChildren, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useAnnouncement } from "@/hooks/ui/useAnnouncement";
import { useBottomInset } from "@/hooks/ui/useBottomInset";
import { useIsPhoneLandscape } from "@/hooks/ui/useIsPhoneLandscape";
import type { IconName, LabeledAction } from "@/types/controls";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { CardIllustration } from "./CardIllustration";

const PADDING = 32;

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message: string;
  action?: LabeledAction;
  secondaryAction?: LabeledAction;
  /** Has the screen reader speak the title, for a state that appears as the result of an action. */
  isAnnounced?: boolean;
}

/** The empty or error state of a screen. */
export function EmptyState({
  icon,
  title,
  message,
  action,
  secondaryAction,
  isAnnounced,
  children,
}: EmptyStateProps): ReactNode {
  useAnnouncement(isAnnounced ? title : undefined);
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const paddingBottom = Math.max(useBottomInset(), keyboardHeight) + PADDING;
  // With little height, the illustration would push the action out of view.
  const hasIllustration = !useIsPhoneLandscape() && keyboardHeight === 0;
  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {hasIllustration && <CardIllustration icon={icon} />}
      <AppText role="heading" variant="heading" style={styles.text}>
        {title}
      </AppText>
      <AppText color="textSecondary" style={styles.text}>
        {message}
      </AppText>
      <View style={styles.actions}>
        {children}
        {action && <Button {...action} />}
        {secondaryAction && <Button variant="plain" {...secondaryAction} />}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    padding: PADDING,
  },
  text: { maxWidth: 320, textAlign: "center" },
  actions: { width: "100%", maxWidth: 264, gap: 8, marginTop: 12 },
});
