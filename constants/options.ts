export const REVISIT_MODE_OPTIONS = [
  { label: "Random", value: "random" },
  { label: "Weighted", value: "weighted" },
  { label: "Similar Chain", value: "chain" },
] as const;

export const APPEARANCE_OPTIONS = [
  { label: "Light", value: "light" },
  { label: "Dark", value: "dark" },
  { label: "System", value: "system" },
] as const;

export const SORT_OPTIONS = [
  { label: "Newest first", value: "newest", icon: "sort-calendar-descending" },
  { label: "Oldest first", value: "oldest", icon: "sort-calendar-ascending" },
  { label: "Author A–Z", value: "author", icon: "sort-alphabetical-ascending" },
] as const;
