import type { Draft } from "@/types/forms";

/** Returns the editor's value, unless the field changed only in storage while the editor was open. */
export function resolveField<Fields, Name extends keyof Fields>(
  { values, baseValues }: Draft<Fields>,
  storedValues: Fields,
  name: Name,
): Fields[Name] {
  // The form trims `values` but not `baseValues`.
  const isChangedInEditor = String(values[name]).trim() !== String(baseValues[name]).trim();
  const isChangedInStorage = storedValues[name] !== baseValues[name];
  return isChangedInStorage && !isChangedInEditor ? storedValues[name] : values[name];
}
