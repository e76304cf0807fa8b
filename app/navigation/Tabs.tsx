import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { LibraryScreen } from "@/app/library/LibraryScreen";
import { SettingsScreen } from "@/app/settings/SettingsScreen";
import { TodayScreen } from "@/app/today/TodayScreen";
import { TabBar } from "@/components/TabBar";
import { useIncomingLinks } from "@/hooks/navigation/useIncomingLinks";
import { useIncomingShares } from "@/hooks/navigation/useIncomingShares";
import type { TabParams } from "@/types/navigation";

const Tab = createBottomTabNavigator<TabParams>();

/** The bottom of the stack. It is always mounted, so it also receives links and shares. */
export function Tabs(): ReactNode {
  useIncomingLinks();
  useIncomingShares();
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Library" component={LibraryScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
