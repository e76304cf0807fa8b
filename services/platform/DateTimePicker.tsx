import type { ReactNode } from "react";
import ModalDateTimePicker from "react-native-modal-datetime-picker";
import type { DateTimePickerProps } from "@/types/controls";

export function DateTimePicker({ value, isDark, ...props }: DateTimePickerProps): ReactNode {
  return (
    <ModalDateTimePicker
      {...props}
      date={value}
      isDarkModeEnabled={isDark}
      modalPropsIOS={{ supportedOrientations: ["portrait", "landscape"] }}
    />
  );
}
