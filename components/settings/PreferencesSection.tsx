import type { ComponentProps, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { SegmentedControl } from "@/components/SegmentedControl";
import { APPEARANCE_OPTIONS, REVISIT_MODE_OPTIONS } from "@/constants/options";
import { useSettings } from "@/hooks/settings/useSettings";

export function PreferencesSection(): ReactNode {
  const [settings, updateSettings] = useSettings();
  return (
    <Card style={styles.card}>
      <Preference
        label="Appearance"
        options={APPEARANCE_OPTIONS}
        value={settings.appearance}
        onChange={(appearance) => updateSettings({ appearance })}
      />
      <Preference
        label="Default revisit mode"
        options={REVISIT_MODE_OPTIONS}
        value={settings.defaultRevisitMode}
        onChange={(defaultRevisitMode) => updateSettings({ defaultRevisitMode })}
      />
    </Card>
  );
}

function Preference<Value>(props: ComponentProps<typeof SegmentedControl<Value>>): ReactNode {
  return (
    <View style={styles.preference}>
      <AppText variant="captionBold" color="textSecondary">
        {props.label}
      </AppText>
      <SegmentedControl {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, padding: 16, paddingTop: 14 },
  preference: { gap: 8 },
});
