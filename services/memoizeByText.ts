/** Returns `calculateResult` with a cache, for texts that recur, such as authors and sources. */
export function memoizeByText<Result>(
  calculateResult: (text: string) => Result,
): (text?: string) => Result {
  const resultsByText = new Map<string, Result>();
  return (text = "") => {
    let result = resultsByText.get(text);
    if (result === undefined) {
      result = calculateResult(text);
      resultsByText.set(text, result);
    }
    return result;
  };
}
