export const VERSION_INDEX = 14;
export const CUSTOM_VERSION = "8";

/** Whether `id` is a UUID with a custom layout. A random one has version 4. */
export function hasCustomVersion(id: string): boolean {
  return id[VERSION_INDEX] === CUSTOM_VERSION;
}
