import type { ComponentProps, ReactNode } from "react";
import { RowGroup } from "@/components/RowGroup";
import { TextField } from "@/components/TextField";

interface LongTextFieldProps extends ComponentProps<typeof TextField> {
  minHeight: number;
}

/** A card with one input that grows with its text, so that only the screen scrolls. */
export function LongTextField({ minHeight, ...props }: LongTextFieldProps): ReactNode {
  return (
    <RowGroup>
      <TextField multiline scrollEnabled={false} {...props} style={{ minHeight, marginTop: 4 }} />
    </RowGroup>
  );
}
