import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { PILL_RADIUS } from "@/constants/layout";
import { useTheme } from "@/hooks/ui/useTheme";
import { AppTextInput } from "./AppTextInput";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";

interface SearchFieldProps {
  label: string;
  placeholder?: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({
  label,
  placeholder = label,
  value,
  onChangeText,
}: SearchFieldProps): ReactNode {
  const { palette } = useTheme();
  return (
    <View style={[styles.field, { backgroundColor: palette.controlBackground }]}>
      <Icon name="magnify" color="textSecondary" />
      <AppTextInput
        role="searchbox"
        label={label}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {value !== "" && (
        <IconButton
          isPlain
          label="Clear search"
          icon="close-circle"
          iconSize={18}
          onPress={() => onChangeText("")}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingLeft: 12,
    borderRadius: PILL_RADIUS,
  },
  input: { flex: 1, marginRight: 12 },
});
