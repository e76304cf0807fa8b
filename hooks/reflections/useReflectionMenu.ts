import type { GestureResponderEvent } from "react-native";
import { useAppNavigation } from "@/hooks/navigation/useAppNavigation";
import { useActionMenu } from "@/hooks/ui/useActionMenu";
import { useReportWrite } from "@/hooks/ui/useToast";
import { useSession } from "@/hooks/useSession";
import { deleteReflection, restoreTombstones } from "@/services/journal/operations/deletion";
import { parseEntryDate } from "@/services/journal/timestamps";
import { formatFullDate } from "@/services/text/formatDate";
import type { Reflection } from "@/types/records";

/** Returns a function that offers to edit or delete `reflection`. */
export function useReflectionMenu(
  reflection: Reflection,
): (pressEvent: GestureResponderEvent) => void {
  const navigation = useAppNavigation();
  const { journal } = useSession();
  const showMenu = useActionMenu();
  const reportWrite = useReportWrite();
  const { id, quoteId, entryDate } = reflection;

  function undoDeletion(): void {
    void reportWrite(restoreTombstones(journal, [{ type: "reflection", data: reflection }]));
  }

  function deleteWithUndo(): void {
    const toast = {
      message: "Reflection deleted",
      action: { label: "Undo", onPress: undoDeletion },
    };
    void reportWrite(deleteReflection(journal, id), toast);
  }

  return (pressEvent) =>
    showMenu(pressEvent, formatFullDate(parseEntryDate(entryDate)), [
      {
        label: "Edit reflection",
        icon: "pencil-outline",
        onPress: () => navigation.navigate("ReflectionEditor", { quoteId, reflectionId: id }),
      },
      {
        label: "Delete reflection",
        icon: "trash-can-outline",
        isDestructive: true,
        onPress: deleteWithUndo,
      },
    ]);
}
