import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import { ImportScreen } from "@/app/import/ImportScreen";
import { RecentlyDeletedScreen } from "@/app/library/RecentlyDeletedScreen";
import { ReflectionsScreen } from "@/app/library/ReflectionsScreen";
import { TagsScreen } from "@/app/library/TagsScreen";
import { QuoteDetailScreen } from "@/app/quote/QuoteDetailScreen";
import { QuoteEditorScreen } from "@/app/quote/QuoteEditorScreen";
import { ReflectionEditorScreen } from "@/app/quote/ReflectionEditorScreen";
import { ShareCardScreen } from "@/app/quote/ShareCardScreen";
import { ScanScreen } from "@/app/scan/ScanScreen";
import { AboutScreen } from "@/app/settings/AboutScreen";
import type { StackParams } from "@/types/navigation";
import { Tabs } from "./Tabs";

const Stack = createNativeStackNavigator<StackParams>();

export function RootStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="QuoteDetail" component={QuoteDetailScreen} />
      <Stack.Screen name="Reflections" component={ReflectionsScreen} />
      <Stack.Screen name="Tags" component={TagsScreen} />
      <Stack.Screen name="RecentlyDeleted" component={RecentlyDeletedScreen} />
      <Stack.Screen name="Import" component={ImportScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Group screenOptions={{ presentation: "modal" }}>
        <Stack.Screen name="QuoteEditor" component={QuoteEditorScreen} />
        <Stack.Screen name="ReflectionEditor" component={ReflectionEditorScreen} />
        <Stack.Screen name="ShareCard" component={ShareCardScreen} />
      </Stack.Group>
      <Stack.Screen
        name="Scan"
        component={ScanScreen}
        options={{ presentation: "fullScreenModal" }}
      />
    </Stack.Navigator>
  );
}
