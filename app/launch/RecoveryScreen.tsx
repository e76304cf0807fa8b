import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { Banner } from "@/components/Banner";
import { EmptyState } from "@/components/EmptyState";
import { useRecoveryScreen } from "@/hooks/launch/useRecoveryScreen";

const UNREADABLE_STATE = {
  icon: "lifebuoy",
  title: "Couldn’t open your journal",
  message:
    "Nothing has been changed or erased. Try again, or export the raw data, which Keepline can import on any device.",
} as const;

const NEWER_SCHEMA_STATE = {
  icon: "update",
  title: "Update Keepline to go on",
  message: "Your journal was saved by a newer version. Nothing has been changed or erased.",
} as const;

interface RecoveryScreenProps {
  isSchemaNewer: boolean;
  onRetry(): Promise<void>;
}

export function RecoveryScreen({ isSchemaNewer, onRetry }: RecoveryScreenProps): ReactNode {
  const { failureMessage, retryLaunch, exportRawData } = useRecoveryScreen(onRetry);
  return (
    <SafeAreaView style={StyleSheet.absoluteFill}>
      <EmptyState
        {...(isSchemaNewer ? NEWER_SCHEMA_STATE : UNREADABLE_STATE)}
        action={{ label: "Retry", onPress: retryLaunch }}
        secondaryAction={{ label: "Export raw data", onPress: exportRawData }}
      >
        {failureMessage && <Banner isError message={failureMessage} />}
      </EmptyState>
    </SafeAreaView>
  );
}
