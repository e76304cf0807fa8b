// React and React Navigation report misuse on the console, so any such output fails the test.
const consoleMessages: unknown[][] = [];

beforeEach(() => {
  for (const level of ["error", "warn"] as const) {
    jest.spyOn(console, level).mockImplementation((...args) => void consoleMessages.push(args));
  }
});

afterEach(() => expect(consoleMessages.splice(0)).toEqual([]));
