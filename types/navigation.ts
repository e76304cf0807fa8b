import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { CapturedQuote } from "./forms";

export type TabParams = {
  Today: undefined;
  Library: undefined;
  Settings: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  QuoteDetail: { quoteId: string };
  /** Creates a quote when `quoteId` is undefined. The editor takes `capture` once. */
  QuoteEditor: { quoteId?: string; capture?: CapturedQuote };
  /** Creates a reflection when `reflectionId` is undefined. */
  ReflectionEditor: { quoteId: string; reflectionId?: string };
  /** Opens the camera when `imageUri` is undefined. */
  Scan: { imageUri?: string };
  ShareCard: { quoteId: string };
  Reflections: undefined;
  Tags: undefined;
  RecentlyDeleted: undefined;
  Import: undefined;
  About: undefined;
};

export type RouteProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;
