import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Banner } from "@/components/Banner";
import { DateTimeRow } from "@/components/DateTimeRow";
import { SwitchRow } from "@/components/SwitchRow";
import { useReminderSettings } from "@/hooks/settings/useReminderSettings";
import { useServices } from "@/hooks/useServices";

export function ReminderSection(): ReactNode {
  const { openSystemSettings } = useServices();
  const { isEnabled, isBlocked, time, setEnabled, setTime } = useReminderSettings();
  return (
    <View>
      <SwitchRow
        icon="bell-outline"
        title="Daily reminder"
        description="One of your quotes, once a day"
        isOn={isEnabled}
        onChange={setEnabled}
      />
      {isEnabled && (
        <DateTimeRow title="Reminder time" mode="time" value={time} onChange={setTime} />
      )}
      {isBlocked && (
        <View style={styles.notice}>
          <Banner
            message="Reminders need notifications, which are off for Keepline."
            action={{ label: "Open Settings", onPress: openSystemSettings }}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingBottom: 12 },
});
