import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { ExpandableRow } from "@/components/ExpandableRow";
import { RowGroup } from "@/components/RowGroup";
import { ScrollColumn } from "@/components/ScrollColumn";
import { IMPORT_SOURCES } from "@/constants/importSources";

export function ImportSources(): ReactNode {
  return (
    <ScrollColumn>
      <AppText color="textSecondary" style={styles.introduction}>
        Choose a file, and see what it holds before anything is added. Importing the same file twice
        adds no duplicates.
      </AppText>
      <RowGroup title="How to get your file">
        {IMPORT_SOURCES.map(({ steps, ...source }) => (
          <ExpandableRow key={source.title} {...source}>
            {steps.map((step, index) => (
              <View key={step} accessible style={styles.step}>
                <AppText variant="bodyBold" color="primary" style={styles.number}>
                  {index + 1}
                </AppText>
                <AppText style={styles.instruction}>{step}</AppText>
              </View>
            ))}
          </ExpandableRow>
        ))}
      </RowGroup>
    </ScrollColumn>
  );
}

const styles = StyleSheet.create({
  introduction: { marginHorizontal: 4 },
  step: { flexDirection: "row", gap: 12 },
  number: { minWidth: 22, textAlign: "center" },
  instruction: { flex: 1 },
});
