import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Touchable } from "@/components/Touchable";
import { useOpenLibrary } from "@/hooks/navigation/useOpenLibrary";
import { formatSource } from "@/services/text/formatQuote";
import type { Quote } from "@/types/records";

/** The author and source. Each opens Library with that filter. */
export function QuoteAttribution({ quote }: { quote: Quote }): ReactNode {
  const openLibrary = useOpenLibrary();
  const { author, source } = quote;
  const sourceText = formatSource(quote);
  const hasTwoLines = Boolean(author && sourceText);
  const sourceLine = (
    <AppText variant="source" color="textSecondary">
      {sourceText}
    </AppText>
  );
  return (
    <View style={styles.attribution}>
      {author ? (
        <Touchable
          role="link"
          accessibilityHint="Shows quotes by this author"
          onPress={() => openLibrary({ author })}
          style={hasTwoLines && styles.upperLine}
        >
          <AppText variant="bodyBold">{author}</AppText>
        </Touchable>
      ) : null}
      {source ? (
        <Touchable
          role="link"
          accessibilityHint="Shows quotes from this source"
          onPress={() => openLibrary({ source })}
          style={hasTwoLines && styles.lowerLine}
        >
          {sourceLine}
        </Touchable>
      ) : (
        sourceText !== "" && sourceLine
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  attribution: { flex: 1, alignItems: "flex-start" },
  // The two lines stay adjacent, and each touch target extends away from the other.
  upperLine: { justifyContent: "flex-end", marginTop: -14, paddingTop: 22 },
  lowerLine: { justifyContent: "flex-start", marginBottom: -16, paddingBottom: 20 },
});
