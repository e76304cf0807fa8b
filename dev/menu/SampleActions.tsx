import { type ReactNode, useState } from "react";
import { ButtonRow } from "@/components/ButtonRow";
import { RowGroup } from "@/components/RowGroup";
import { useReportWrite } from "@/hooks/ui/useToast";
import { useSession } from "@/hooks/useSession";
import { generateRecords } from "../samples/generateRecords";
import { createOverflowRecords } from "../samples/overflowRecords";
import { createSampleRecords } from "../samples/sampleRecords";

const SAMPLES = [
  { title: "Load sample quotes", createRecords: createSampleRecords },
  { title: "Load overflow cases", createRecords: createOverflowRecords },
  {
    title: "Load 20,000 quotes",
    createRecords: (now: Date) => generateRecords({ quoteCount: 20_000, seed: 1, now }),
  },
];

export function SampleActions({ onDone }: { onDone(): void }): ReactNode {
  const { journal } = useSession();
  const reportWrite = useReportWrite();
  const [loadingTitle, setLoadingTitle] = useState<string>();

  async function loadSample({ title, createRecords }: (typeof SAMPLES)[number]): Promise<void> {
    setLoadingTitle(title);
    await reportWrite(journal.runWrite((writer) => writer.saveRecords(createRecords(writer.now))));
    onDone();
  }

  return (
    <RowGroup title="Sample data">
      {SAMPLES.map((sample) => (
        <ButtonRow
          key={sample.title}
          icon="database-plus-outline"
          title={sample.title}
          isBusy={sample.title === loadingTitle}
          onPress={() => loadSample(sample)}
        />
      ))}
    </RowGroup>
  );
}
