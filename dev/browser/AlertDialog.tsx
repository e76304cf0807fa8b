import type { ReactNode } from "react";
import { Modal, StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { createStore } from "zustand/vanilla";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { HEADER_RADIUS } from "@/constants/layout";
import { useTheme } from "@/hooks/ui/useTheme";
import type { AlertOptions } from "@/types/controls";

interface OpenAlert extends AlertOptions<unknown> {
  /** `choiceIndex` is undefined for a cancellation. */
  closeAlert(choiceIndex?: number): void;
}

const alertStore = createStore<{ alert?: OpenAlert }>(() => ({}));

export function showAlert<Value>(options: AlertOptions<Value>): Promise<Value | undefined> {
  return new Promise((resolve) => {
    function closeAlert(choiceIndex?: number): void {
      alertStore.setState({ alert: undefined });
      resolve(choiceIndex === undefined ? undefined : options.choices[choiceIndex].value);
    }
    alertStore.setState({ alert: { ...options, closeAlert } });
  });
}

export function showNotice(title: string, message: string): Promise<undefined> {
  return showAlert({ title, message, cancelLabel: "OK", choices: [] });
}

/** Stands in for the system's alert. */
export function AlertDialog(): ReactNode {
  const { palette } = useTheme();
  const { alert } = useStore(alertStore);
  if (!alert) return null;
  return (
    <Modal transparent aria-label={alert.title} onRequestClose={() => alert.closeAlert()}>
      <View style={[styles.scrim, { backgroundColor: palette.scrim }]}>
        <Card style={styles.dialog}>
          <AppText role="heading" variant="section">
            {alert.title}
          </AppText>
          <AppText color="textSecondary" numberOfLines={16}>
            {alert.message}
          </AppText>
          <View style={styles.buttons}>
            <Button
              isCompact
              variant="plain"
              label={alert.cancelLabel}
              labelColor="textSecondary"
              onPress={() => alert.closeAlert()}
              style={styles.button}
            />
            {alert.choices.map(({ label, isDestructive }, index) => (
              <Button
                key={label}
                isCompact
                variant="plain"
                label={label}
                labelColor={isDestructive ? "danger" : "primary"}
                onPress={() => alert.closeAlert(index)}
                style={styles.button}
              />
            ))}
          </View>
        </Card>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: "center", justifyContent: "center", padding: 24 },
  dialog: {
    width: "100%",
    maxWidth: 360,
    gap: 8,
    padding: 24,
    paddingBottom: 12,
    borderRadius: HEADER_RADIUS,
  },
  buttons: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    marginTop: 4,
    marginHorizontal: -12,
  },
  button: { paddingHorizontal: 12 },
});
