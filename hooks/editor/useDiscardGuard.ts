import { usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useAppNavigation } from "@/hooks/navigation/useAppNavigation";
import { useCloseScreen } from "@/hooks/navigation/useCloseScreen";
import { useAlert } from "@/hooks/ui/useAlert";

/**
 * Asks before the screen closes with unsaved changes, by Cancel, Android back or a swipe down.
 * Returns a function that lets the next navigation close it without the question.
 */
export function useDiscardGuard(hasChanges: boolean, onDiscard?: () => void): () => void {
  const navigation = useAppNavigation();
  const closeScreen = useCloseScreen();
  const showAlert = useAlert();
  const isCloseAllowed = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (isCloseAllowed.current) return navigation.dispatch(data.action);
    const isConfirmed = await showAlert({
      title: "Discard your changes?",
      message: "What you wrote here hasn’t been saved.",
      cancelLabel: "Keep editing",
      choices: [{ label: "Discard", value: true, isDestructive: true }],
    });
    if (!isConfirmed) return;
    onDiscard?.();
    isCloseAllowed.current = true;
    // A link or share can open another screen above this one while the alert is open.
    if (data.action.type === "GO_BACK") closeScreen();
    else navigation.dispatch(data.action);
  });

  return () => {
    isCloseAllowed.current = true;
  };
}
