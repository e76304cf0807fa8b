import { type Context, useContext } from "react";

export function useRequiredContext<Value>(context: Context<Value | undefined>): Value {
  const value = useContext(context);
  if (value === undefined) throw new Error(`${context.displayName} has no provider.`);
  return value;
}
