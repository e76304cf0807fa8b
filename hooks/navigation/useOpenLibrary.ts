import { useSession } from "@/hooks/useSession";
import { NO_FILTERS } from "@/services/search/libraryFilters";
import type { LibraryFilters } from "@/types/library";
import { useAppNavigation } from "./useAppNavigation";

/** Returns a function that shows Library with only the given filters. */
export function useOpenLibrary(): (filters: Partial<LibraryFilters>) => void {
  const navigation = useAppNavigation();
  const { libraryQuery } = useSession();
  return (filters) => {
    libraryQuery.setState({ searchText: "", filters: { ...NO_FILTERS, ...filters } });
    navigation.popTo("Tabs", { screen: "Library" });
  };
}
