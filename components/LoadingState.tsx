import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import { useTheme } from "@/hooks/ui/useTheme";
import type { IconName } from "@/types/controls";
import { EmptyState } from "./EmptyState";
import { ProgressBar } from "./ProgressBar";

interface LoadingStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** From 0 to 1. Undefined when the progress is unknown. */
  fraction?: number;
}

export function LoadingState({ fraction, ...props }: LoadingStateProps): ReactNode {
  const { palette } = useTheme();
  return (
    <EmptyState isAnnounced {...props}>
      {fraction === undefined ? (
        <ActivityIndicator aria-label={props.title} size="large" color={palette.primary} />
      ) : (
        <ProgressBar label={props.title} fraction={fraction} />
      )}
    </EmptyState>
  );
}
