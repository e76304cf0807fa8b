import { createModelAvailabilityStore } from "@/services/interpretation/modelAvailability";
import { yieldToEventLoop } from "@/services/yieldToEventLoop";
import { createFakeAppLifecycle } from "@/test/fakeAppLifecycle";
import { FakeLocalModel } from "@/test/fakeLocalModel";

async function startStore() {
  const localModel = new FakeLocalModel();
  const appLifecycle = createFakeAppLifecycle();
  const store = createModelAvailabilityStore({ localModel, appLifecycle });
  const stopChecks = store.start();
  await yieldToEventLoop();

  async function returnToForeground() {
    appLifecycle.setStatus("background");
    appLifecycle.setStatus("active");
    await yieldToEventLoop();
  }
  return { localModel, store, stopChecks, returnToForeground };
}

it("checks availability at start", async () => {
  const { store } = await startStore();
  expect(store.getState().isAvailable).toBe(true);
});

it("checks again in the foreground", async () => {
  const { localModel, store, returnToForeground } = await startStore();
  localModel.mode = "absent";
  await returnToForeground();
  expect(store.getState().isAvailable).toBe(false);
});

it("does not check after it is stopped", async () => {
  const { localModel, store, stopChecks, returnToForeground } = await startStore();
  stopChecks();
  localModel.mode = "absent";
  await returnToForeground();
  expect(store.getState().isAvailable).toBe(true);
});

it("reports unavailable when a check rejects", async () => {
  const { localModel, store } = await startStore();
  jest.spyOn(localModel, "isAvailable").mockRejectedValue(new Error("Native call failed."));
  await store.refreshAvailability();
  expect(store.getState().isAvailable).toBe(false);
});
