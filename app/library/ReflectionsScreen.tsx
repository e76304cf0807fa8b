import { format } from "date-fns/format";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/AppText";
import { Column } from "@/components/Column";
import { EmptyState } from "@/components/EmptyState";
import { QuoteReference } from "@/components/reflections/QuoteReference";
import { ReflectionEntry } from "@/components/reflections/ReflectionEntry";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { Touchable } from "@/components/Touchable";
import { VirtualList } from "@/components/VirtualList";
import { useOpenLibrary } from "@/hooks/navigation/useOpenLibrary";
import { useJournalQuery } from "@/hooks/useJournal";
import { listReflectionTimeline, type TimelineItem } from "@/services/journal/reflectionTimeline";
import { parseEntryDate } from "@/services/journal/timestamps";
import { formatCount } from "@/services/text/formatCount";
import type { RouteProps } from "@/types/navigation";

export function ReflectionsScreen({ navigation }: RouteProps<"Reflections">): ReactNode {
  const openLibrary = useOpenLibrary();
  const items = useJournalQuery(listReflectionTimeline);

  function renderItem({ item }: { item: TimelineItem }): ReactElement {
    const { quoteId, entryDate } = item.reflection;
    return (
      <Column style={item.isLastOfMonth && styles.monthEnd}>
        {item.isFirstOfMonth && (
          <AppText role="heading" variant="section" style={styles.month}>
            {format(parseEntryDate(entryDate), "MMMM yyyy")}
          </AppText>
        )}
        <ReflectionEntry reflection={item.reflection} isLast={item.isLastOfMonth} maxLineCount={12}>
          <Touchable
            role="link"
            accessibilityHint="Opens the quote"
            onPress={() => navigation.navigate("QuoteDetail", { quoteId })}
          >
            <QuoteReference quoteId={quoteId} lineCount={2} />
          </Touchable>
        </ReflectionEntry>
      </Column>
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title="Reflections"
        subtitle={formatCount(items.length, "reflection")}
        onBack={navigation.goBack}
      />
      {items.length === 0 ? (
        <EmptyState
          icon="comment-text-outline"
          title="No reflections yet"
          message="Open a quote and write what it means to you; your thoughts gather here."
          action={{ label: "Choose a quote", onPress: () => openLibrary({}) }}
        />
      ) : (
        <VirtualList
          data={items}
          keyExtractor={({ reflection }) => reflection.id}
          renderItem={renderItem}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  month: { marginBottom: 12 },
  monthEnd: { paddingBottom: 24 },
});
