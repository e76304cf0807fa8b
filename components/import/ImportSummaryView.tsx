import type { ReactNode } from "react";
import { AppText } from "@/components/AppText";
import { ScrollColumn } from "@/components/ScrollColumn";
import type { ImportSummary } from "@/services/import/importResults";
import { formatCount } from "@/services/text/formatCount";
import { CountTiles } from "./CountTiles";
import { EntryReports } from "./EntryReports";

export function ImportSummaryView({ summary }: { summary: ImportSummary }): ReactNode {
  const { skipped, invalid } = summary;
  const footnote = getFootnote(summary);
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
      {footnote && (
        <AppText variant="caption" color="textSecondary">
          {footnote}
        </AppText>
      )}
      <EntryReports reports={summary} />
    </ScrollColumn>
  );
}

function getFootnote({
  countUnit,
  addedReflectionCount,
  addedTagCount,
}: ImportSummary): string | undefined {
  if (countUnit === "record") {
    return "These counts include quotes, reflections, tags and AI Interpretations.";
  }
  const additions = [
    addedReflectionCount > 0 && formatCount(addedReflectionCount, "reflection"),
    addedTagCount > 0 && formatCount(addedTagCount, "tag"),
  ].filter(Boolean);
  return additions.length > 0 ? `Also added: ${additions.join(" and ")}.` : undefined;
}
