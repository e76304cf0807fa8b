import { Alert } from "react-native";
import { showAlert } from "@/services/platform/showAlert";

const alertSpy = jest.spyOn(Alert, "alert").mockImplementation();

function openAlert() {
  const result = showAlert({
    title: "Title",
    message: "Message",
    cancelLabel: "Cancel",
    choices: [
      { label: "Open", value: "open" },
      { label: "Delete", value: "delete", isDestructive: true },
    ],
  });
  const [, , buttons = [], options] = alertSpy.mock.lastCall!;
  return { result, buttons, options };
}

it("shows the cancel button first, and styles a destructive choice", () => {
  expect(openAlert().buttons).toMatchObject([
    { text: "Cancel", style: "cancel" },
    { text: "Open", style: "default" },
    { text: "Delete", style: "destructive" },
  ]);
});

it.each([
  ["Cancel", undefined],
  ["Delete", "delete"],
])("resolves a press on %s to %s", async (label, expectedValue) => {
  const { result, buttons } = openAlert();
  buttons.find(({ text }) => text === label)?.onPress?.();
  expect(await result).toBe(expectedValue);
});

it("resolves to undefined when Android dismisses the alert", async () => {
  const { result, options } = openAlert();
  options?.onDismiss?.();
  expect(await result).toBeUndefined();
});
