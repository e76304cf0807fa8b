import type { ReactNode } from "react";
import type { RowProps } from "@/components/Row";
import { countOccurrences } from "@/services/countOccurrences";
import type { ImportSummary } from "@/services/import/importResults";
import { formatNumber } from "@/services/text/formatCount";
import { TitledRows } from "./TitledRows";

const MAX_LISTED_ERRORS = 20;

/** The first invalid entries, and the skipped ones grouped by reason. */
export function EntryReports({
  invalid,
  skipped,
}: Pick<ImportSummary, "invalid" | "skipped">): ReactNode {
  const invalidRows = invalid.slice(0, MAX_LISTED_ERRORS).map(({ label, reason }): RowProps => ({
    icon: "alert-circle-outline",
    iconColor: "danger",
    title: label,
    description: reason,
  }));
  if (invalid.length > MAX_LISTED_ERRORS) {
    const title = `And ${formatNumber(invalid.length - MAX_LISTED_ERRORS)} more`;
    invalidRows.push({ icon: "dots-horizontal", title });
  }
  const skippedRows = Array.from(
    countOccurrences(skipped.map(({ reason }) => reason)),
    ([reason, count]): RowProps => ({
      icon: "debug-step-over",
      title: `${formatNumber(count)} skipped`,
      description: reason,
    }),
  );
  return (
    <>
      <TitledRows title="What couldn’t be read" rows={invalidRows} />
      <TitledRows title="What was skipped" rows={skippedRows} />
    </>
  );
}
