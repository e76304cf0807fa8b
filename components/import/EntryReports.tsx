import type { ReactNode } from "react";
import type { RowProps } from "@/components/Row";
import { countOccurrences } from "@/services/countOccurrences";
import type { EntryReport } from "@/services/import/external/externalFile";
import type { ImportSummary } from "@/services/import/importResults";
import { formatNumber } from "@/services/text/formatCount";
import { TitledRows } from "./TitledRows";

const MAX_LISTED_REPORTS = 20;

interface EntryReportsProps {
  reports: Pick<ImportSummary, "invalid" | "omissions" | "skipped">;
}

export function EntryReports({ reports }: EntryReportsProps): ReactNode {
  return (
    <>
      <TitledRows
        title="What couldn’t be read"
        rows={listFirstReports(reports.invalid, {
          icon: "alert-circle-outline",
          iconColor: "danger",
        })}
      />
      <TitledRows
        title="Details left out"
        rows={listFirstReports(reports.omissions, { icon: "information-outline" })}
      />
      <TitledRows title="What was skipped" rows={groupByReason(reports.skipped)} />
    </>
  );
}

function listFirstReports(
  reports: EntryReport[],
  iconProps: Pick<RowProps, "icon" | "iconColor">,
): RowProps[] {
  const rows = reports
    .slice(0, MAX_LISTED_REPORTS)
    .map(({ label, reason }) => ({ ...iconProps, title: label, description: reason }));
  const hiddenCount = reports.length - rows.length;
  if (hiddenCount === 0) return rows;
  return [...rows, { icon: "dots-horizontal", title: `And ${formatNumber(hiddenCount)} more` }];
}

function groupByReason(skipped: EntryReport[]): RowProps[] {
  return Array.from(countOccurrences(skipped.map(({ reason }) => reason)), ([reason, count]) => ({
    icon: "debug-step-over",
    title: `${formatNumber(count)} skipped`,
    description: reason,
  }));
}
