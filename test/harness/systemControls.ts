import { fireEvent, screen } from "@testing-library/react-native";
import {
  AccessibilityInfo,
  ActionSheetIOS,
  Alert,
  BackHandler,
  type AlertButton,
} from "react-native";
import { runAction } from "./clock";

interface Dialog {
  title?: string;
  message?: string;
  buttons: AlertButton[];
}

let dialogs: Dialog[] = [];
let backHandlers: Parameters<typeof BackHandler.addEventListener>[1][] = [];

/** Replaces the system's alerts, action sheets and back button, and closes every dialog. */
export function mockSystemControls() {
  dialogs = [];
  backHandlers = [];
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  jest.spyOn(Alert, "alert").mockImplementation((title, message, buttons = []) => {
    dialogs.push({ title: title ?? undefined, message, buttons });
  });
  jest
    .spyOn(ActionSheetIOS, "showActionSheetWithOptions")
    .mockImplementation(({ title, options }, onSelect) => {
      const buttons = options.map((text, index) => ({ text, onPress: () => onSelect(index) }));
      dialogs.push({ title, buttons });
    });
  jest.spyOn(BackHandler, "addEventListener").mockImplementation((_eventName, handler) => {
    backHandlers.unshift(handler);
    return { remove: () => (backHandlers = backHandlers.filter((other) => other !== handler)) };
  });
}

/** Returns the open alerts and action sheets, oldest first. */
export function listDialogs() {
  return dialogs;
}

/** Returns what the screen reader was asked to speak since the launch. */
export function listAnnouncements() {
  return jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls.flat();
}

export async function answerDialog(label: string) {
  const dialog = dialogs.shift();
  const button = dialog?.buttons.find(({ text }) => text === label);
  if (!button) throw new Error(`No "${label}" button in the dialog ${JSON.stringify(dialog)}.`);
  await runAction(() => button.onPress?.());
}

export async function pressAndroidBack() {
  await runAction(() => backHandlers.some((handler) => handler({} as never)));
}

export async function pickDateTime(value: Date) {
  await runAction(() => fireEvent(screen.getByLabelText("Date and time picker"), "confirm", value));
}
