export const EXPORT_FAILURE_MESSAGE = "Couldn’t export. Free some space and try again.";
