import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/Button";
import { IconButton } from "@/components/IconButton";
import { NoQuotesState } from "@/components/quote/NoQuotesState";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { SegmentedControl } from "@/components/SegmentedControl";
import { CardCarousel } from "@/components/today/CardCarousel";
import { TodayToolbar } from "@/components/today/TodayToolbar";
import { BUTTON_HEIGHT } from "@/constants/layout";
import { REVISIT_MODE_OPTIONS } from "@/constants/options";
import { useAppNavigation } from "@/hooks/navigation/useAppNavigation";
import { useTodayScreen } from "@/hooks/today/useTodayScreen";

export function TodayScreen(): ReactNode {
  const navigation = useAppNavigation();
  const { dateLabel, quoteId, previousId, mode, setMode, showNext, showPrevious } =
    useTodayScreen();

  if (!quoteId) {
    return (
      <Screen>
        <ScreenHeader title="Today" subtitle={dateLabel} />
        <NoQuotesState
          title="No quotes yet"
          message="Keep a line from a book, a conversation or a screenshot, and meet it here again."
        />
      </Screen>
    );
  }

  const footer = (
    <View style={styles.actions}>
      <IconButton
        label="Previous"
        icon="arrow-left"
        disabled={!previousId}
        onPress={showPrevious}
        style={styles.previous}
      />
      <Button
        variant="secondary"
        label="Open"
        onPress={() => navigation.navigate("QuoteDetail", { quoteId })}
        style={styles.open}
      />
      <Button label="Next" trailingIcon="arrow-right" onPress={showNext} style={styles.next} />
    </View>
  );
  return (
    <Screen footer={footer}>
      <ScreenHeader
        title="Today"
        subtitle={dateLabel}
        actions={<TodayToolbar quoteId={quoteId} />}
        control={
          <SegmentedControl
            label="Revisit mode"
            options={REVISIT_MODE_OPTIONS}
            value={mode}
            onChange={setMode}
          />
        }
      />
      <CardCarousel
        quoteId={quoteId}
        previousId={previousId}
        onNext={showNext}
        onPrevious={showPrevious}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: 12 },
  previous: { width: BUTTON_HEIGHT, minHeight: BUTTON_HEIGHT },
  open: { flexGrow: 1 },
  next: { flexGrow: 2 },
});
