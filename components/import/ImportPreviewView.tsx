import type { ReactNode } from "react";
import { Banner } from "@/components/Banner";
import { ScrollColumn } from "@/components/ScrollColumn";
import type { ImportPreview } from "@/services/import/importResults";
import { createExcerpt } from "@/services/text/createExcerpt";
import { formatAttribution } from "@/services/text/formatQuote";
import { CountTiles } from "./CountTiles";
import { EntryReports } from "./EntryReports";
import { TitledRows } from "./TitledRows";

const SAMPLE_EXCERPT_LENGTH = 110;

export function ImportPreviewView({ preview }: { preview: ImportPreview }): ReactNode {
  return (
    <ScrollColumn>
      <Banner message={`${preview.formatName}. Nothing has been added yet.`} />
      <CountTiles
        tiles={[
          { label: "Quotes", count: preview.quoteCount, color: "primary" },
          { label: "Reflections", count: preview.reflectionCount },
          { label: "Tags", count: preview.tagCount },
        ]}
      />
      <TitledRows
        title="The first quotes"
        rows={preview.sampleQuotes.map((quote) => ({
          icon: "format-quote-open",
          title: createExcerpt(quote.text, SAMPLE_EXCERPT_LENGTH),
          description: formatAttribution(quote) || undefined,
        }))}
      />
      <EntryReports reports={preview} />
    </ScrollColumn>
  );
}
