import { useAlert } from "@/hooks/ui/useAlert";
import { useReportWrite } from "@/hooks/ui/useToast";
import { useJournalQuery } from "@/hooks/useJournal";
import { useSession } from "@/hooks/useSession";
import { eraseTombstones, restoreTombstones } from "@/services/journal/operations/deletion";
import { type DeletedItem, listRecentlyDeleted } from "@/services/journal/recentlyDeleted";
import { formatCount } from "@/services/text/formatCount";

interface RecentlyDeletedScreenModel {
  items: DeletedItem[];
  restoreItems(items: DeletedItem[]): void;
  confirmErasure(items: DeletedItem[]): Promise<void>;
}

export function useRecentlyDeletedScreen(): RecentlyDeletedScreenModel {
  const showAlert = useAlert();
  const { journal } = useSession();
  const reportWrite = useReportWrite();

  return {
    items: useJournalQuery(listRecentlyDeleted),
    restoreItems(items) {
      const tombstones = items.map(({ record }) => record);
      void reportWrite(restoreTombstones(journal, tombstones), { message: "Restored" });
    },
    async confirmErasure(items) {
      const tombstones = items.map(({ record }) => record);
      const subject =
        items.length === 1 ? `this ${tombstones[0].type}` : formatCount(items.length, "item");
      const isConfirmed = await showAlert({
        title: `Erase ${subject} now?`,
        message: "The words are erased here and on your synced devices. This can’t be undone.",
        cancelLabel: "Cancel",
        choices: [{ label: "Erase", value: true, isDestructive: true }],
      });
      if (isConfirmed)
        await reportWrite(eraseTombstones(journal, tombstones), { message: "Erased" });
    },
  };
}
