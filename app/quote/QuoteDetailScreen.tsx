import type { ReactNode } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { QuoteDetail } from "@/components/quote/QuoteDetail";
import { Screen } from "@/components/Screen";
import type { RouteProps } from "@/types/navigation";

export function QuoteDetailScreen({ route, navigation }: RouteProps<"QuoteDetail">): ReactNode {
  const { quoteId } = route.params;
  return (
    // Above an open editor, iOS presents this screen as a sheet, which has its own insets.
    <SafeAreaProvider>
      <Screen>
        <QuoteDetail key={quoteId} quoteId={quoteId} onBack={navigation.goBack} />
      </Screen>
    </SafeAreaProvider>
  );
}
