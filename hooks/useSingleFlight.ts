import { useCallback, useRef } from "react";

type RunTask = <Result>(task: () => Promise<Result>) => Promise<Result | undefined>;

/** Returns a function that runs `task`, or skips it while an earlier one is pending (a double tap). */
export function useSingleFlight(): RunTask {
  const isPending = useRef(false);

  return useCallback(async (task) => {
    if (isPending.current) return undefined;
    isPending.current = true;
    try {
      return await task();
    } finally {
      isPending.current = false;
    }
  }, []);
}
