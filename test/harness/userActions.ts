import { fireEvent, screen } from "@testing-library/react-native";
import { GestureDetector, State } from "react-native-gesture-handler";
import { fireGestureHandler } from "react-native-gesture-handler/jest-utils";
import { runAction } from "./clock";

type Element = ReturnType<typeof screen.getByRole>;
type Name = string | RegExp;

// An action sheet is anchored to the event's target.
const PRESS_EVENT = { nativeEvent: { target: 1 } };

export const getButton = (name: Name) => screen.getByRole("button", { name });
export const getCheckbox = (name: Name) => screen.getByRole("checkbox", { name });
export const getHeading = (name: Name) => screen.getByRole("heading", { name });
export const getRadio = (name: Name) => screen.getByRole("radio", { name });
export const getSwitch = (name: Name) => screen.getByRole("switch", { name });

export function getField(label: string) {
  const field = screen.getAllByLabelText(label).find(({ props }) => props.onChangeText);
  if (!field) throw new Error(`No text input has the label "${label}".`);
  return field;
}

/** Returns the members of `texts` that are on the screen, in reading order. */
export function listVisibleTexts(texts: string[]) {
  const textsByElement = new Map(
    texts.flatMap((text) => screen.queryAllByText(text).map((element) => [element, text] as const)),
  );
  return screen.getAllByText(/./).flatMap((element) => textsByElement.get(element) ?? []);
}

export const pressElement = (element: Element) =>
  runAction(() => fireEvent.press(element, PRESS_EVENT));
export const pressButton = (name: Name) => pressElement(getButton(name));
export const pressCheckbox = (name: Name) => pressElement(getCheckbox(name));
export const pressRadio = (name: Name) => pressElement(getRadio(name));
export const pressLink = (name: Name) => pressElement(screen.getByRole("link", { name }));
export const openTab = (name: Name) => pressElement(screen.getByRole("tab", { name }));
export const longPressElement = (element: Element) =>
  runAction(() => fireEvent(element, "longPress"));

/** Presses twice before the first press has rendered, as happens on a busy phone. */
export async function doublePressButton(name: Name) {
  const button = getButton(name);
  await runAction(() => {
    fireEvent.press(button, PRESS_EVENT);
    fireEvent.press(button, PRESS_EVENT);
  });
}

export async function toggleSwitch(name: Name) {
  const control = getSwitch(name);
  await runAction(() => fireEvent(control, "valueChange", !control.props.value));
}

/** Focuses the input and replaces its text. */
export async function fillField(label: string, text: string) {
  const field = getField(label);
  await runAction(() => {
    fireEvent(field, "focus");
    fireEvent.changeText(field, text);
  });
}

/** A negative `translationX` swipes left. */
export async function swipeElement(element: Element, translationX: number) {
  let detector = element;
  while (detector.type !== GestureDetector) detector = detector.parent!;
  await runAction(() =>
    fireGestureHandler(detector.props.gesture, [
      { state: State.ACTIVE, translationX },
      { state: State.END, translationX, velocityX: 0 },
    ]),
  );
}
