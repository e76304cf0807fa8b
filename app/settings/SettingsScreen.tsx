import type { ReactNode } from "react";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { ScrollColumn } from "@/components/ScrollColumn";
import { CollectionSection } from "@/components/settings/CollectionSection";
import { DeviceSection } from "@/components/settings/DeviceSection";
import { PreferencesSection } from "@/components/settings/PreferencesSection";

export function SettingsScreen(): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <ScrollColumn>
        <PreferencesSection />
        <CollectionSection />
        <DeviceSection />
      </ScrollColumn>
    </Screen>
  );
}
