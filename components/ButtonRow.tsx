import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import { useTheme } from "@/hooks/ui/useTheme";
import type { IconName } from "@/types/controls";
import { Icon } from "./Icon";
import { Row, type RowProps } from "./Row";
import { Touchable, type TouchableProps } from "./Touchable";

interface ButtonRowProps extends RowProps, Pick<TouchableProps, "onPress"> {
  trailingIcon?: IconName;
  isBusy?: boolean;
  isExpanded?: boolean;
}

export function ButtonRow({
  onPress,
  trailingIcon = "chevron-right",
  isBusy = false,
  isExpanded,
  ...rowProps
}: ButtonRowProps): ReactNode {
  const { palette } = useTheme();
  return (
    <Touchable
      aria-label={[rowProps.title, rowProps.description].filter(Boolean).join(", ")}
      aria-busy={isBusy}
      aria-expanded={isExpanded}
      onPress={isBusy ? undefined : onPress}
    >
      <Row {...rowProps}>
        {isBusy ? (
          <ActivityIndicator aria-hidden color={palette.primary} />
        ) : (
          <Icon name={trailingIcon} size={20} color="textSecondary" />
        )}
      </Row>
    </Touchable>
  );
}
