import type { ReactNode } from "react";
import { ButtonRow } from "@/components/ButtonRow";
import { RowGroup } from "@/components/RowGroup";
import { useAppNavigation } from "@/hooks/navigation/useAppNavigation";
import { useExport } from "@/hooks/settings/useExport";
import { useSettings } from "@/hooks/settings/useSettings";
import { useServices } from "@/hooks/useServices";
import { formatRelativeDay } from "@/services/text/formatDate";
import { SyncSection } from "./SyncSection";

export function CollectionSection(): ReactNode {
  const navigation = useAppNavigation();
  const { getNow } = useServices();
  const [{ lastExportAt }] = useSettings();
  const { activeFormat, startExport } = useExport();
  const lastExportLabel = lastExportAt
    ? `Last exported ${formatRelativeDay(new Date(lastExportAt), getNow())}`
    : "A full backup. Not exported yet";
  return (
    <RowGroup title="Your collection">
      <SyncSection />
      <ButtonRow
        icon="tray-arrow-up"
        title="Export JSON"
        description={lastExportLabel}
        isBusy={activeFormat === "json"}
        onPress={() => startExport("json")}
      />
      <ButtonRow
        icon="text-box-outline"
        title="Export Markdown"
        description="A readable copy, grouped by source"
        isBusy={activeFormat === "markdown"}
        onPress={() => startExport("markdown")}
      />
      <ButtonRow
        icon="tray-arrow-down"
        title="Import"
        description="JSON, Kindle clippings or CSV"
        onPress={() => navigation.navigate("Import")}
      />
      <ButtonRow icon="tag-outline" title="Tags" onPress={() => navigation.navigate("Tags")} />
      <ButtonRow
        icon="delete-clock-outline"
        title="Recently deleted"
        onPress={() => navigation.navigate("RecentlyDeleted")}
      />
    </RowGroup>
  );
}
