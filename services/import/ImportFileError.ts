/** The whole file is unreadable. `message` is shown to the user, and names the cause and the fix. */
export class ImportFileError extends Error {
  override name = "ImportFileError";
}

/** No date settles the day and month order. The caller asks, then parses again with `dateOrder`. */
export class AmbiguousDateOrderError extends ImportFileError {
  override name = "AmbiguousDateOrderError";
  readonly exampleValue: string;

  constructor(exampleValue: string) {
    super(
      `Dates in this file, such as “${exampleValue}”, could have the day or the month first. ` +
        "Choose which comes first.",
    );
    this.exampleValue = exampleValue;
  }
}
