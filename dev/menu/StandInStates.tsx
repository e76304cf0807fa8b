import { type ReactNode, useState } from "react";
import { Platform, View } from "react-native";
import { Chip, ChipGroup } from "@/components/Chip";
import { Field } from "@/components/Field";
import { RowGroup } from "@/components/RowGroup";
import { useSession } from "@/hooks/useSession";
import { browserStandIns, standIns, storageFaults } from "../standIns";

interface StateSwitch {
  label: string;
  target: object;
  property: string;
  /** The values of `target[property]`, by label. */
  options: Record<string, unknown>;
}

const SWITCHES: StateSwitch[] = [
  {
    label: "Cloud",
    target: standIns.cloudStore,
    property: "mode",
    options: { Available: "available", Unavailable: "unavailable", Full: "full", Slow: "slow" },
  },
  {
    label: "Model",
    target: standIns.localModel,
    property: "mode",
    options: { Available: "available", Failing: "failing", Absent: "absent" },
  },
  {
    label: "Storage",
    target: storageFaults,
    property: "isWriteFailing",
    options: { Working: false, Full: true },
  },
];

const BROWSER_SWITCHES: StateSwitch[] = [
  {
    label: "Camera",
    target: browserStandIns.cameraPermission,
    property: "status",
    options: { "Not asked": "undetermined", Granted: "granted", Denied: "denied" },
  },
  {
    label: "Notifications",
    target: browserStandIns.notificationScheduler,
    property: "isPermissionGranted",
    options: { Granted: true, Denied: false },
  },
  {
    label: "Unlock",
    target: browserStandIns.deviceLock,
    property: "result",
    options: { Succeeds: "success", Fails: "failure", "No passcode": "noPasscode" },
  },
];

export function StandInStates(): ReactNode {
  const switches = Platform.OS === "web" ? [...SWITCHES, ...BROWSER_SWITCHES] : SWITCHES;
  return (
    <RowGroup title="Stand-ins">
      {switches.map((stateSwitch) => (
        <StateOptions key={stateSwitch.label} {...stateSwitch} />
      ))}
    </RowGroup>
  );
}

function StateOptions({ label, target, property, options }: StateSwitch): ReactNode {
  const { syncEngine, modelAvailability } = useSession();
  const [selectedValue, setSelectedValue] = useState<unknown>(Reflect.get(target, property));

  function selectValue(value: unknown): void {
    Reflect.set(target, property, value);
    setSelectedValue(value);
    void syncEngine.syncNow();
    void modelAvailability.refreshAvailability();
  }

  return (
    <View role="radiogroup" aria-label={label}>
      <Field label={label}>
        <ChipGroup>
          {Object.entries(options).map(([optionLabel, value]) => (
            <Chip
              key={optionLabel}
              role="radio"
              aria-checked={value === selectedValue}
              variant={value === selectedValue ? "selected" : "suggestion"}
              label={optionLabel}
              onPress={() => selectValue(value)}
            />
          ))}
        </ChipGroup>
      </Field>
    </View>
  );
}
