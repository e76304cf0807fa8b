import { format } from "date-fns/format";
import { isValid } from "date-fns/isValid";
import { parse } from "date-fns/parse";
import { type ReactNode, useState } from "react";
import { Button } from "@/components/Button";
import { Sheet } from "@/components/Sheet";
import { CARD_RADIUS } from "@/constants/layout";
import { FONT_FAMILIES } from "@/constants/typography";
import { useTheme } from "@/hooks/ui/useTheme";
import type { DateTimePickerProps } from "@/types/controls";

const INPUT_FORMATS = { date: "yyyy-MM-dd", time: "HH:mm" };

export function BrowserDateTimePicker(props: DateTimePickerProps): ReactNode {
  return props.isVisible && <PickerSheet {...props} />;
}

function PickerSheet({ mode, value, onConfirm, onCancel }: DateTimePickerProps): ReactNode {
  const { palette } = useTheme();
  const [input, setInput] = useState(format(value, INPUT_FORMATS[mode]));
  const pickedValue = parse(input, INPUT_FORMATS[mode], value);
  return (
    <Sheet title={`Choose a ${mode}`} onClose={onCancel}>
      <input
        aria-label={`New ${mode}`}
        type={mode}
        value={input}
        onChange={(event) => setInput(event.target.value)}
        style={{
          padding: 20,
          border: 0,
          borderRadius: CARD_RADIUS,
          font: `22px ${FONT_FAMILIES.sans}`,
          color: palette.text,
          background: palette.surface,
        }}
      />
      <Button
        label="Confirm"
        disabled={!isValid(pickedValue)}
        onPress={() => onConfirm(pickedValue)}
      />
    </Sheet>
  );
}
