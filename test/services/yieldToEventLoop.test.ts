import { createThrottledYield } from "@/services/yieldToEventLoop";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe("createThrottledYield", () => {
  it("yields on its first call", () => {
    void createThrottledYield()();
    expect(jest.getTimerCount()).toBe(1);
  });

  it.each([
    [10, 0],
    [50, 1],
  ])("after %i ms of work, sets %i timers", async (durationMs, expectedTimerCount) => {
    const yieldIfDue = createThrottledYield();
    await Promise.all([yieldIfDue(), jest.runAllTimersAsync()]);
    jest.advanceTimersByTime(durationMs);
    void yieldIfDue();
    expect(jest.getTimerCount()).toBe(expectedTimerCount);
  });
});
