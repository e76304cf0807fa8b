import type { ReactNode } from "react";
import { AppText } from "@/components/AppText";
import { ScrollColumn } from "@/components/ScrollColumn";
import type { ImportSummary } from "@/services/import/importResults";
import { formatCount } from "@/services/text/formatCount";
import { CountTiles } from "./CountTiles";
import { EntryReports } from "./EntryReports";

export function ImportSummaryView({ summary }: { summary: ImportSummary }): ReactNode {
  const { addedReflectionCount, addedTagCount, skipped, invalid } = summary;
  return (
    <ScrollColumn>
      <CountTiles
        tiles={[
          { label: "Added", count: summary.addedCount, color: "primary" },
          { label: "Updated", count: summary.updatedCount },
          { label: "Skipped", count: skipped.length },
          { label: "Invalid", count: invalid.length, color: "danger" },
        ]}
      />
      <AppText variant="caption" color="textSecondary">
        {summary.countUnit === "record"
          ? "These counts include quotes, reflections, tags and AI Interpretations."
          : `Also added: ${formatCount(addedReflectionCount, "reflection")} and ${formatCount(addedTagCount, "tag")}.`}
      </AppText>
      <EntryReports invalid={invalid} skipped={skipped} />
    </ScrollColumn>
  );
}
