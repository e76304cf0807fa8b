import { type ReactNode, useState } from "react";
import { Keyboard } from "react-native";
import { useBlurListener } from "@/hooks/navigation/useBlurListener";
import { useTheme } from "@/hooks/ui/useTheme";
import { useServices } from "@/hooks/useServices";
import { formatFullDate, formatTimeOfDay } from "@/services/text/formatDate";
import { ButtonRow } from "./ButtonRow";

interface DateTimeRowProps {
  title: string;
  mode: "date" | "time";
  value: Date;
  onChange(value: Date): void;
}

/** A row that shows a date or time, and opens the system's picker. */
export function DateTimeRow({ title, mode, value, onChange }: DateTimeRowProps): ReactNode {
  const { DateTimePicker } = useServices();
  const { isDark } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  useBlurListener(() => setIsOpen(false));

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function confirmValue(pickedValue: Date): void {
    // Closing first keeps Android from opening its dialog a second time.
    setIsOpen(false);
    onChange(pickedValue);
  }

  return (
    <>
      <ButtonRow
        icon={mode === "date" ? "calendar-blank-outline" : "clock-outline"}
        title={title}
        description={mode === "date" ? formatFullDate(value) : formatTimeOfDay(value)}
        onPress={openPicker}
      />
      <DateTimePicker
        isVisible={isOpen}
        isDark={isDark}
        mode={mode}
        value={value}
        onConfirm={confirmValue}
        onCancel={() => setIsOpen(false)}
      />
    </>
  );
}
