import { type ReactNode, useState } from "react";
import { Keyboard, StyleSheet } from "react-native";
import { Button } from "@/components/Button";
import { ButtonGroup } from "@/components/ButtonGroup";
import { Chip } from "@/components/Chip";
import { Sheet } from "@/components/Sheet";
import { FacetPicker, type FacetPickerProps } from "./FacetPicker";

interface FacetFilterProps extends Pick<FacetPickerProps, "noun" | "listFacets"> {
  label: string;
  selectedNames: string[];
  isMultiple?: boolean;
  onChange(selectedNames: string[]): void;
}

/** A filter chip and the sheet that it opens. */
export function FacetFilter({
  label,
  selectedNames,
  isMultiple = false,
  onChange,
  ...pickerProps
}: FacetFilterProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selectionLabel = selectedNames.join(" + ");

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function applySelection(names: string[]): void {
    onChange(names);
    setIsOpen(false);
  }

  function toggleName(name: string): void {
    const otherNames = selectedNames.filter((otherName) => otherName !== name);
    const addedNames = selectedNames.includes(name) ? [] : [name];
    if (isMultiple) onChange([...otherNames, ...addedNames]);
    else applySelection(addedNames);
  }

  return (
    <>
      <Chip
        aria-label={selectionLabel ? `${label}: ${selectionLabel}` : label}
        variant={selectionLabel ? "selected" : "control"}
        label={selectionLabel || label}
        trailingIcon="chevron-down"
        onPress={openSheet}
        style={styles.chip}
      />
      {isOpen && (
        <Sheet title={`Filter by ${label.toLowerCase()}`} onClose={() => setIsOpen(false)}>
          <FacetPicker {...pickerProps} selectedNames={selectedNames} onPick={toggleName} />
          {selectedNames.length > 0 && (
            <ButtonGroup>
              <Button variant="secondary" label="Clear" onPress={() => applySelection([])} />
              <Button label="Done" onPress={() => setIsOpen(false)} />
            </ButtonGroup>
          )}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: 200 },
});
