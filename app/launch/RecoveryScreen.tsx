import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { Banner } from "@/components/Banner";
import { EmptyState } from "@/components/EmptyState";
import { useRecoveryScreen } from "@/hooks/launch/useRecoveryScreen";

const STATES_BY_CAUSE = {
  unreadable: {
    icon: "lifebuoy",
    title: "Couldn’t open your journal",
    message:
      "Nothing has been changed or erased. Try again, or export the raw data, which Keepline can import on any device.",
  },
  newerSchema: {
    icon: "update",
    title: "Update Keepline to go on",
    message: "Your journal was saved by a newer version. Nothing has been changed or erased.",
  },
  renderError: {
    icon: "lifebuoy",
    title: "Something went wrong",
    message: "Keepline couldn’t show this screen. Your journal is safe.",
  },
} as const;

interface RecoveryScreenProps {
  cause: keyof typeof STATES_BY_CAUSE;
  onRetry(): Promise<void>;
}

export function RecoveryScreen({ cause, onRetry }: RecoveryScreenProps): ReactNode {
  const { failureMessage, retryLaunch, exportRawData } = useRecoveryScreen(onRetry);
  return (
    <SafeAreaView style={StyleSheet.absoluteFill}>
      <EmptyState
        {...STATES_BY_CAUSE[cause]}
        action={{ label: "Retry", onPress: retryLaunch }}
        secondaryAction={{ label: "Export raw data", onPress: exportRawData }}
      >
        {failureMessage && <Banner isError message={failureMessage} />}
      </EmptyState>
    </SafeAreaView>
  );
}
