import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Button } from "@/components/Button";
import { ButtonGroup } from "@/components/ButtonGroup";
import { EditorScreen } from "@/components/editor/EditorScreen";
import { LongTextField } from "@/components/editor/LongTextField";
import { QuoteDetailsFields } from "@/components/editor/QuoteDetailsFields";
import { RowGroup } from "@/components/RowGroup";
import { SwitchRow } from "@/components/SwitchRow";
import { useQuoteEditor } from "@/hooks/editor/useQuoteEditor";
import type { RouteProps } from "@/types/navigation";

/** One form for Add and Edit. */
export function QuoteEditorScreen({ route }: RouteProps<"QuoteEditor">): ReactNode {
  const { form, pasteText, openCamera, pickPhoto } = useQuoteEditor(route.params);
  const { values, getError, updateValues } = form;
  const isNew = route.params.quoteId === undefined;
  const captureProps = {
    isCompact: true,
    variant: "secondary",
    style: styles.captureButton,
  } as const;

  return (
    <EditorScreen title={isNew ? "New quote" : "Edit quote"} form={form}>
      <LongTextField
        label="Quote"
        testID="quote-text"
        variant="quote"
        placeholder="A line worth keeping…"
        minHeight={168}
        value={values.text}
        error={getError("text")}
        onChangeText={(text) => updateValues(text ? { text } : { text, captureMethod: "typed" })}
      />
      <ButtonGroup>
        <Button {...captureProps} label="Paste" icon="clipboard-outline" onPress={pasteText} />
        <Button {...captureProps} label="Camera" icon="camera-outline" onPress={openCamera} />
        <Button {...captureProps} label="Photo" icon="image-outline" onPress={pickPhoto} />
      </ButtonGroup>
      <QuoteDetailsFields form={form} />
      <RowGroup>
        <SwitchRow
          icon="star-outline"
          title="Favorite"
          isOn={values.isFavorite}
          onChange={(isFavorite) => updateValues({ isFavorite })}
        />
      </RowGroup>
      {isNew && (
        <LongTextField
          label="Note"
          placeholder="Why this line? It becomes your first reflection."
          minHeight={72}
          value={values.note}
          error={getError("note")}
          onChangeText={(note) => updateValues({ note })}
        />
      )}
    </EditorScreen>
  );
}

const styles = StyleSheet.create({
  captureButton: { minHeight: 48, paddingHorizontal: 8 },
});
