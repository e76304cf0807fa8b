import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { FormScreen } from "@/components/FormScreen";
import { ScrollColumn } from "@/components/ScrollColumn";
import type { EditorForm } from "@/hooks/editor/useEditorForm";
import { useAppNavigation } from "@/hooks/navigation/useAppNavigation";

interface EditorScreenProps<Values> extends PropsWithChildren {
  title: string;
  form: EditorForm<Values>;
}

export function EditorScreen<Values>({
  title,
  form,
  children,
}: EditorScreenProps<Values>): ReactNode {
  const navigation = useAppNavigation();
  return (
    <FormScreen
      title={title}
      onClose={navigation.goBack}
      actions={
        <Button
          isCompact
          label="Save"
          isBusy={form.isSaving}
          onPress={form.submitForm}
          style={styles.saveButton}
        />
      }
      banner={
        form.hasSaveFailed && (
          <Banner
            isError
            message="Couldn’t save. Your words are still here: free some space and try again."
          />
        )
      }
    >
      <ScrollColumn paddingTop={8}>
        {form.isDraftRestored && <Banner message="Here is the draft you hadn’t saved." />}
        {children}
      </ScrollColumn>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  saveButton: { minWidth: 80 },
});
