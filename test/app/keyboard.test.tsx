import { screen } from "@testing-library/react-native";
import { Keyboard, StyleSheet } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { middleQuote, renderLibrary } from "@/test/app/library/libraryRecords";
import { answerDialog, fillField, getHeading, pressButton, swipeElement } from "@/test/harness";

const KEYBOARD_HEIGHT = 336;

beforeEach(async () => {
  const state = { isVisible: true, height: KEYBOARD_HEIGHT };
  jest.mocked(useKeyboardState).mockImplementation((selector) => selector?.(state as never));
  jest.spyOn(Keyboard, "dismiss").mockClear();
  await renderLibrary();
});

it("keeps the No matches state above the keyboard", async () => {
  await fillField("Search", "zzzz");
  let scrollView = getHeading("No matches");
  while (!scrollView.props.contentContainerStyle) scrollView = scrollView.parent!;
  const { paddingBottom } = StyleSheet.flatten(scrollView.props.contentContainerStyle);
  expect(paddingBottom).toBeGreaterThan(KEYBOARD_HEIGHT);
});

it("closes the keyboard, which would cover Undo", async () => {
  await fillField("Search", "smooth");
  await swipeElement(screen.getByText(middleQuote.text), -200);
  await answerDialog("Delete");
  expect(Keyboard.dismiss).toHaveBeenCalled();
});

it("closes the keyboard before a filter's sheet opens", async () => {
  await fillField("Search", "smooth");
  await pressButton("Tags");
  expect(Keyboard.dismiss).toHaveBeenCalled();
});
