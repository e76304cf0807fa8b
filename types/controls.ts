import type { MaterialCommunityIcons } from "@expo/vector-icons";

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export interface LabeledAction {
  label: string;
  icon?: IconName;
  onPress(): void;
}

export interface MenuAction extends LabeledAction {
  icon: IconName;
  isDestructive?: boolean;
}

export interface Menu {
  title: string;
  actions: MenuAction[];
}

export interface Toast {
  message: string;
  action?: LabeledAction;
}

/** Every alert also has a cancel button. Android shows at most two `choices`. */
export interface AlertOptions<Value> {
  title: string;
  message: string;
  cancelLabel: string;
  choices: { label: string; value: Value; isDestructive?: boolean }[];
}

/** Resolves to the value of the pressed choice, or to undefined when the alert is cancelled. */
export type ShowAlert = <const Value>(options: AlertOptions<Value>) => Promise<Value | undefined>;

export interface DateTimePickerProps {
  isVisible: boolean;
  isDark: boolean;
  mode: "date" | "time";
  value: Date;
  onConfirm(value: Date): void;
  onCancel(): void;
}
