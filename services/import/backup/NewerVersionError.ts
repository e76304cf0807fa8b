import { ImportFileError } from "../ImportFileError";

export class NewerVersionError extends ImportFileError {
  constructor() {
    super("This file is from a newer version of Keepline. Update the app, then import it again.");
  }
}
