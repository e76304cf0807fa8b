import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";
import { networkMonitor } from "@/services/platform/cloud/networkMonitor";

jest.mock("expo-network", () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

function subscribeToMonitor() {
  const remove = jest.fn();
  const listener = jest.fn();
  jest.mocked(addNetworkStateListener).mockReturnValue({ remove });
  const unsubscribe = networkMonitor.subscribe(listener);
  const [emitState] = jest.mocked(addNetworkStateListener).mock.lastCall!;
  return { listener, remove, unsubscribe, emitState };
}

it.each([
  [{ isConnected: false }, false],
  [{ isConnected: true }, true],
  [{}, true],
])("maps the network state %j to isOnline %s", async (state, expected) => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue(state);
  expect(await networkMonitor.isOnline()).toBe(expected);
});

it("reports each change of the network state", () => {
  const { listener, emitState } = subscribeToMonitor();
  for (const isConnected of [false, true]) emitState({ isConnected });
  expect(listener.mock.calls).toEqual([[false], [true]]);
});

it("removes the native listener on unsubscribe", () => {
  const { remove, unsubscribe } = subscribeToMonitor();
  unsubscribe();
  expect(remove).toHaveBeenCalledTimes(1);
});
