import { Alert, type AlertButton } from "react-native";
import type { AlertOptions } from "@/types/controls";

export function showAlert<Value>({
  title,
  message,
  cancelLabel,
  choices,
}: AlertOptions<Value>): Promise<Value | undefined> {
  return new Promise((resolve) => {
    const cancelAlert = (): void => resolve(undefined);
    const choiceButtons = choices.map(({ label, value, isDestructive }): AlertButton => ({
      text: label,
      style: isDestructive ? "destructive" : "default",
      onPress: () => resolve(value),
    }));
    const cancelButton: AlertButton = { text: cancelLabel, style: "cancel", onPress: cancelAlert };
    Alert.alert(title, message, [cancelButton, ...choiceButtons], {
      cancelable: true,
      onDismiss: cancelAlert,
    });
  });
}
