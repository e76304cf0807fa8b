import type { ReactNode } from "react";
import { ButtonRow } from "@/components/ButtonRow";
import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { SwitchRow } from "@/components/SwitchRow";
import { useModelAvailability } from "@/hooks/interpretation/useModelAvailability";
import { useAppNavigation } from "@/hooks/navigation/useAppNavigation";
import { useLockSettings } from "@/hooks/settings/useLockSettings";
import { ReminderSection } from "./ReminderSection";

export function DeviceSection(): ReactNode {
  const navigation = useAppNavigation();
  const isModelAvailable = useModelAvailability();
  const lock = useLockSettings();
  const lockDescription = lock.isPasscodeMissing
    ? "Set a passcode on this device to use the lock."
    : "Uses your face, fingerprint or passcode. While on, widgets and reminders show no quote text.";
  return (
    <RowGroup title="On this device">
      <Row
        icon="creation-outline"
        title="On-device AI"
        description={
          isModelAvailable
            ? "Available. Nothing leaves this device"
            : "Not available on this device"
        }
      />
      <ReminderSection />
      <SwitchRow
        icon="lock-outline"
        iconColor={lock.isPasscodeMissing ? "danger" : "primary"}
        title="App Lock"
        description={lockDescription}
        isOn={lock.isEnabled}
        onChange={lock.setEnabled}
      />
      <ButtonRow
        icon="shield-check-outline"
        title="About and privacy"
        onPress={() => navigation.navigate("About")}
      />
    </RowGroup>
  );
}
