import { fireEvent, screen, within } from "@testing-library/react-native";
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

export const queryTabBar = () =>
  screen.root.findAll((element) => element.props.accessibilityRole === "tabbar").at(0);

/** On iOS, a tab is a button in a tab bar. */
export const getTab = (name: Name) => within(queryTabBar()!).getByRole("button", { name });

export function getField(label: string) {
  const field = screen.getAllByLabelText(label).find(({ props }) => props.onChangeText);
  if (!field) throw new Error(`No text input has the label "${label}".`);
  return field;
}

/** Returns the members of `texts` that are on the screen, in order. List rows come last. */
export function listVisibleTexts(texts: string[]) {
  const textsByElement = new Map(
    texts.flatMap((text) => screen.queryAllByText(text).map((element) => [element, text] as const)),
  );
  return screen.root
    .findAll((element) => textsByElement.has(element))
    .sort((a, b) => getRowIndex(a) - getRowIndex(b))
    .map((element) => textsByElement.get(element)) as string[];
}

/** FlashList recycles rows, so their order in the tree is arbitrary. Returns -1 outside a row. */
function getRowIndex(element: Element | null): number {
  return element ? (element.props.index ?? getRowIndex(element.parent)) : -1;
}

const pressElement = (element: Element) => runAction(() => fireEvent.press(element, PRESS_EVENT));
export const pressButton = (name: Name) => pressElement(getButton(name));
export const pressCheckbox = (name: Name) => pressElement(getCheckbox(name));
export const pressRadio = (name: Name) => pressElement(getRadio(name));
export const pressLink = (name: Name) => pressElement(screen.getByRole("link", { name }));
export const openTab = (name: Name) => pressElement(getTab(name));
export const longPressElement = (element: Element) =>
  runAction(() => fireEvent(element, "longPress"));

/** The second press follows the first one's render, and precedes its asynchronous work. */
export async function doublePressButton(name: Name) {
  const button = getButton(name);
  fireEvent.press(button, PRESS_EVENT);
  await pressElement(button);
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
