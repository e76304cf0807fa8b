import type { ReactNode, Ref } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";
import { MIN_TOUCH_SIZE } from "@/constants/layout";
import { TEXT_STYLES, type TextVariant } from "@/constants/typography";
import { useTheme } from "@/hooks/ui/useTheme";

// There is no `maxLength`: it would cut pasted text without a message.
export interface AppTextInputProps extends Omit<TextInputProps, "maxLength"> {
  label: string;
  variant?: TextVariant;
  ref?: Ref<TextInput>;
}

export function AppTextInput({
  label,
  variant = "body",
  style,
  ...props
}: AppTextInputProps): ReactNode {
  const { palette } = useTheme();
  // On iOS, a line height moves the text of a single-line input off its center.
  const { lineHeight, ...font } = TEXT_STYLES[variant];
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={palette.placeholder}
      cursorColor={palette.primary}
      {...props}
      style={[
        styles.input,
        font,
        { color: palette.text },
        props.multiline && [styles.multiline, { lineHeight }],
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: MIN_TOUCH_SIZE, minWidth: 0, padding: 0 },
  multiline: { paddingVertical: 8, textAlignVertical: "top" },
});
