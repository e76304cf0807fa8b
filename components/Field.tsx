import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useAnnouncement } from "@/hooks/ui/useAnnouncement";
import { AppText } from "./AppText";

export interface FieldProps extends PropsWithChildren {
  label: string;
  error?: string;
}

/** A label and an error above `children`. The error stays in view however long the input is. */
export function Field({ label, error, children }: FieldProps): ReactNode {
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <View style={styles.labels}>
        <AppText variant="captionBold" color={error ? "danger" : "textSecondary"}>
          {label}
        </AppText>
        {error && (
          <AppText role="alert" variant="captionBold" color="danger" style={styles.error}>
            {error}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingTop: 10 },
  labels: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: 12,
    marginBottom: -4,
  },
  error: { flexShrink: 1 },
});
