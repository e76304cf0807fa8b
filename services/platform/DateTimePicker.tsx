import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import ModalDateTimePicker from "react-native-modal-datetime-picker";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { DateTimePickerProps } from "@/types/controls";

const SHEET_MARGIN = 10;

export function DateTimePicker({ value, isDark, ...props }: DateTimePickerProps): ReactNode {
  // The library infers the home indicator from a list of screen heights that lacks newer iPhones.
  const marginBottom = Math.max(useSafeAreaInsets().bottom, SHEET_MARGIN);
  return (
    <ModalDateTimePicker
      {...props}
      date={value}
      isDarkModeEnabled={isDark}
      modalStyleIOS={{ ...styles.sheet, marginBottom }}
      pickerStyleIOS={styles.picker}
      modalPropsIOS={{ supportedOrientations: ["portrait", "landscape"] }}
    />
  );
}

const styles = StyleSheet.create({
  sheet: {
    alignSelf: "center",
    width: "100%",
    maxWidth: 440,
    marginHorizontal: 0,
    paddingHorizontal: SHEET_MARGIN,
  },
  // The native picker sets its own width, and would stay at the left edge.
  picker: { alignItems: "center" },
});
