import { NativeModules } from "react-native";

// The library's JavaScript runs as it is, over a stand-in for its native module.
const nativeModule = { multiGet: jest.fn(), multiSet: jest.fn() };
NativeModules.RNCAsyncStorage = nativeModule;
const { asyncStorage } = jest.requireActual<typeof import("@/services/platform/asyncStorage")>(
  "@/services/platform/asyncStorage",
);

function mockNextRead(errors: object[] | null, entries: (string | null)[][]) {
  nativeModule.multiGet.mockImplementationOnce((_keys, callback) => callback(errors, entries));
}

it("returns the values in the order of the keys, with null for a missing key", async () => {
  mockNextRead(null, [
    ["c", "3"],
    ["b", null],
    ["a", "1"],
  ]);
  expect(await asyncStorage.readValues(["a", "b", "c", "d"])).toEqual(["1", null, "3", null]);
});

it("rejects a failed write", async () => {
  nativeModule.multiSet.mockImplementation((_entries, callback) => callback([{ message: "Full" }]));
  await expect(asyncStorage.writeValues([["a", "1"]])).rejects.toThrow("Full");
});

describe("after a failed read of two keys", () => {
  const keys = ["first", "second"];

  beforeEach(async () => {
    const errors = keys.map((key) => ({ key, message: "Failed to read storage file." }));
    mockNextRead(errors, []);
    await expect(asyncStorage.readValues(keys)).rejects.toThrow("Failed to read");
  });

  it.each(keys)("rejects when iOS reports the %s key as missing", async (key) => {
    mockNextRead(null, [[key, null]]);
    await expect(asyncStorage.readValues([key])).rejects.toThrow(key);
  });

  it("returns a value that is readable again", async () => {
    mockNextRead(null, [["first", "1"]]);
    expect(await asyncStorage.readValues(["first"])).toEqual(["1"]);
  });
});
