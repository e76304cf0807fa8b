import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { ButtonGroup } from "@/components/ButtonGroup";
import { LongTextField } from "@/components/editor/LongTextField";
import { FormScreen } from "@/components/FormScreen";
import { IconButton } from "@/components/IconButton";
import { RowGroup } from "@/components/RowGroup";
import { ScrollColumn } from "@/components/ScrollColumn";
import { TextField } from "@/components/TextField";
import { MAX_CONTENT_WIDTH, SCREEN_PADDING } from "@/constants/layout";
import type { ScanScreenModel } from "@/hooks/scan/useScanScreen";
import type { ScanReview } from "@/services/capture/scanReview";
import { ZoomablePage } from "./ZoomablePage";

const IMAGE_HEIGHT_FRACTION = 0.4;

export function ReviewStep({
  scan,
  review,
}: {
  scan: ScanScreenModel;
  review: ScanReview;
}): ReactNode {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const width = Math.min(
    MAX_CONTENT_WIDTH,
    window.width - insets.left - insets.right - 2 * SCREEN_PADDING,
  );
  const { quote, page, selectedIndexes } = review;
  const isEmpty = quote.text.trim() === "";
  const hasSelection = selectedIndexes.length > 0;

  const retakeButton =
    page.captureMethod === "camera" ? (
      <IconButton label="Retake" icon="camera-retake-outline" onPress={scan.retakePage} />
    ) : (
      <IconButton
        label="Choose another photo"
        icon="image-refresh-outline"
        onPress={scan.retakePage}
      />
    );
  const footer = (
    <ButtonGroup>
      <Button
        variant="secondary"
        label="Add next page"
        disabled={isEmpty}
        onPress={() => scan.requestPage(quote)}
      />
      <Button label="Use this text" disabled={isEmpty} onPress={scan.confirmQuote} />
    </ButtonGroup>
  );
  return (
    <FormScreen title="Scan review" actions={retakeButton} footer={footer} onClose={scan.closeStep}>
      <ScrollColumn paddingTop={8}>
        <ZoomablePage
          // A rotation changes the viewport, so it resets the zoom.
          key={window.width}
          review={review}
          width={width}
          maxHeight={window.height * IMAGE_HEIGHT_FRACTION}
          onChangeSelection={scan.changeSelection}
        />
        <View style={styles.hintRow}>
          <AppText variant="caption" color="textSecondary" style={styles.hint}>
            Tap lines to include or leave them out. Hold one to select up to it.
          </AppText>
          <Button
            isCompact
            variant="plain"
            label={hasSelection ? "Clear" : "Select all"}
            onPress={() => scan.changeSelection(hasSelection ? [] : [...page.blocks.keys()])}
          />
        </View>
        <LongTextField
          label="Quote"
          variant="quoteSmall"
          placeholder="Tap the lines that you want to keep"
          minHeight={96}
          value={quote.text}
          onChangeText={(text) => scan.editQuote({ text })}
        />
        {(quote.author ?? quote.source) !== undefined && (
          <RowGroup>
            <TextField
              label="Author"
              value={quote.author ?? ""}
              onChangeText={(author) => scan.editQuote({ author })}
            />
            <TextField
              label="Source"
              value={quote.source ?? ""}
              onChangeText={(source) => scan.editQuote({ source })}
            />
          </RowGroup>
        )}
      </ScrollColumn>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  hintRow: { flexDirection: "row", alignItems: "center", marginVertical: -6, marginRight: -12 },
  hint: { flex: 1 },
});
