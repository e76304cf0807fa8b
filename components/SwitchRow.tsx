import type { ReactNode } from "react";
import { useTheme } from "@/hooks/ui/useTheme";
import { useServices } from "@/hooks/useServices";
import { Row, type RowProps } from "./Row";

interface SwitchRowProps extends RowProps {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const { Switch } = useServices();
  const { palette } = useTheme();
  return (
    <Row {...rowProps}>
      <Switch
        // The native switch ignores `aria-label`.
        accessibilityLabel={rowProps.title}
        value={isOn}
        onValueChange={onChange}
        trackColor={{ false: palette.switchTrack, true: palette.switchTrackOn }}
        thumbColor={palette.switchThumb}
      />
    </Row>
  );
}
