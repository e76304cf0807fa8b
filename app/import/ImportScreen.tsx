import type { ReactNode } from "react";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { ImportPreviewView } from "@/components/import/ImportPreviewView";
import { ImportSources } from "@/components/import/ImportSources";
import { ImportSummaryView } from "@/components/import/ImportSummaryView";
import { LoadingState } from "@/components/LoadingState";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { useImportScreen } from "@/hooks/import/useImportScreen";
import { useOpenLibrary } from "@/hooks/navigation/useOpenLibrary";
import { formatCount } from "@/services/text/formatCount";
import type { RouteProps } from "@/types/navigation";

export function ImportScreen({ navigation }: RouteProps<"Import">): ReactNode {
  const openLibrary = useOpenLibrary();
  const { step, fileName, chooseFile, startImport, showSources } = useImportScreen();

  switch (step.name) {
    case "sources":
      return (
        <Screen footer={<Button label="Choose a file" icon="file-outline" onPress={chooseFile} />}>
          <ScreenHeader
            title="Import"
            subtitle="Bring your collection with you"
            onBack={navigation.goBack}
          />
          <ImportSources />
        </Screen>
      );
    case "reading":
    case "importing":
      return (
        <Screen>
          <ScreenHeader title="Import" subtitle={fileName} />
          <LoadingState
            icon="tray-arrow-down"
            title={step.name === "reading" ? "Reading your file…" : "Adding your quotes…"}
            message="Keep Keepline open for a moment."
            fraction={step.fraction}
          />
        </Screen>
      );
    case "preview": {
      const { quoteCount, reflectionCount, tagCount } = step.preview;
      const action =
        quoteCount + reflectionCount + tagCount > 0
          ? {
              label: `Import ${formatCount(quoteCount, "quote")}`,
              onPress: () => startImport(step.preview),
            }
          : { label: "Choose another file", onPress: chooseFile };
      return (
        <Screen footer={<Button {...action} />}>
          <ScreenHeader title="In this file" subtitle={fileName} onBack={showSources} />
          <ImportPreviewView preview={step.preview} />
        </Screen>
      );
    }
    case "summary":
      return (
        <Screen footer={<Button label="Done" onPress={() => openLibrary({})} />}>
          <ScreenHeader title="Import summary" subtitle={fileName} />
          <ImportSummaryView summary={step.summary} />
        </Screen>
      );
    case "unreadable":
      return (
        <Screen>
          <ScreenHeader title="Import" subtitle={fileName} onBack={showSources} />
          <EmptyState
            isAnnounced
            icon="file-alert-outline"
            title="Couldn’t import this file"
            message={step.message}
            action={{ label: "Choose another file", onPress: chooseFile }}
          />
        </Screen>
      );
    case "interrupted":
      return (
        <Screen>
          <ScreenHeader title="Import" subtitle={fileName} onBack={showSources} />
          <EmptyState
            isAnnounced
            icon="content-save-alert-outline"
            title="The import didn’t finish"
            message="Your journal is safe: free some space, then try again to add the rest."
            action={{ label: "Try again", onPress: () => startImport(step.preview) }}
          />
        </Screen>
      );
  }
}
