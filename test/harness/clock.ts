import { act } from "@testing-library/react-native";

/** The time that each action takes. It covers the search debounce and the card's animation. */
export const ACTION_DURATION_MS = 260;

export async function advanceClock(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs `action`, renders its result, then lets `ACTION_DURATION_MS` pass. */
export async function runAction(action: () => unknown) {
  await act(async () => void action());
  await advanceClock(ACTION_DURATION_MS);
  // Runs the zero-delay timers of the effects that the last render started.
  await advanceClock(0);
}

/** Keeps each call of `service[methodName]` pending until the returned function is called. */
export function deferCalls<Name extends string>(
  service: Record<NoInfer<Name>, (...args: never[]) => Promise<unknown>>,
  methodName: Name,
) {
  const callMethod = service[methodName].bind(service);
  let resumeCalls: () => void;
  const resumption = new Promise<void>((resolve) => (resumeCalls = resolve));
  service[methodName] = (...args) => resumption.then(() => callMethod(...args));
  return () => runAction(resumeCalls);
}
