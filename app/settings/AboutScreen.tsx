import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { CardIllustration } from "@/components/CardIllustration";
import { ExpandableRow } from "@/components/ExpandableRow";
import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { ScrollColumn } from "@/components/ScrollColumn";
import { useServices } from "@/hooks/useServices";
import type { RouteProps } from "@/types/navigation";

const FONT_LICENCES = [
  {
    name: "Literata",
    licence: "SIL Open Font License 1.1",
    notice: "Copyright 2017 The Literata Project Authors. Full text: openfontlicense.org",
  },
  {
    name: "Figtree",
    licence: "SIL Open Font License 1.1",
    notice: "Copyright 2022 The Figtree Project Authors. Full text: openfontlicense.org",
  },
  {
    name: "Material Design Icons",
    licence: "Apache License 2.0",
    notice: "By Pictogrammers. Full text: apache.org/licenses/LICENSE-2.0",
  },
];

export function AboutScreen({ navigation }: RouteProps<"About">): ReactNode {
  const { appVersion } = useServices();
  return (
    <Screen>
      <ScreenHeader title="About" onBack={navigation.goBack} />
      <ScrollColumn paddingTop={40}>
        <View style={styles.appInfo}>
          <CardIllustration icon="format-quote-open" />
          <AppText variant="heading">Keepline</AppText>
          <AppText color="textSecondary">Version {appVersion}</AppText>
        </View>
        <RowGroup title="Privacy">
          <Row
            icon="account-off-outline"
            title="No account, no tracking"
            description="There is no Keepline server, no analytics and no crash reporting."
          />
          <Row
            icon="cloud-lock-outline"
            title="Your devices, your cloud"
            description="Your journal is stored on this device, in its backups and, with sync on, in your own cloud storage."
          />
          <Row
            icon="cellphone-check"
            title="Read on the device"
            description="Scanning and AI run here. Scanned pictures are deleted after use."
          />
          <Row
            icon="tray-arrow-up"
            title="Yours to take"
            description="Export everything at any time, as JSON or Markdown."
          />
        </RowGroup>
        <RowGroup title="Font licences">
          {FONT_LICENCES.map(({ name, licence, notice }) => (
            <ExpandableRow key={name} icon="format-font" title={name} description={licence}>
              <AppText selectable variant="caption" color="textSecondary">
                {notice}
              </AppText>
            </ExpandableRow>
          ))}
        </RowGroup>
      </ScrollColumn>
    </Screen>
  );
}

const styles = StyleSheet.create({
  appInfo: { alignItems: "center" },
});
