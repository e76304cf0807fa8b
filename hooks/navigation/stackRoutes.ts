import type { Route } from "@react-navigation/native";
import type { StackParams } from "@/types/navigation";

type StackRoute = Route<string>;

/** True for a screen whose work would be lost if navigation closed it. */
export function hasWorkInProgress({ name }: StackRoute): boolean {
  return ["QuoteEditor", "ReflectionEditor", "Import"].includes(name);
}

export function isNewQuoteEditor({ name, params }: StackRoute): boolean {
  return name === "QuoteEditor" && !(params as StackParams["QuoteEditor"]).quoteId;
}
