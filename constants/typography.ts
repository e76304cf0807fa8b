import type { TextStyle } from "react-native";

// Each weight is its own family: Android ignores `fontWeight` for fonts loaded at run time.
export const FONT_FAMILIES = {
  serif: "Literata_400Regular",
  serifItalic: "Literata_400Regular_Italic",
  serifBold: "Literata_600SemiBold",
  sans: "Figtree_400Regular",
  sansBold: "Figtree_600SemiBold",
} as const;

const { serif, serifItalic, serifBold, sans, sansBold } = FONT_FAMILIES;

export const TEXT_STYLES = {
  title: { fontFamily: serifBold, fontSize: 28, lineHeight: 34 },
  heading: { fontFamily: serifBold, fontSize: 24, lineHeight: 32 },
  section: { fontFamily: serifBold, fontSize: 19, lineHeight: 26 },
  body: { fontFamily: sans, fontSize: 16, lineHeight: 22 },
  bodyBold: { fontFamily: sansBold, fontSize: 16, lineHeight: 22 },
  control: { fontFamily: sansBold, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: sans, fontSize: 13, lineHeight: 18 },
  captionBold: { fontFamily: sansBold, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: sansBold, fontSize: 12, lineHeight: 15 },
  quoteLarge: { fontFamily: serif, fontSize: 30, lineHeight: 42 },
  quoteMedium: { fontFamily: serif, fontSize: 25, lineHeight: 37 },
  quote: { fontFamily: serif, fontSize: 21, lineHeight: 30 },
  quoteSmall: { fontFamily: serif, fontSize: 19, lineHeight: 29 },
  excerpt: { fontFamily: serif, fontSize: 16, lineHeight: 24 },
  source: { fontFamily: serifItalic, fontSize: 16, lineHeight: 24 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** Limits the text scale in bars and badges, which would otherwise leave no room for content. */
export const MAX_COMPACT_FONT_SCALE = 1.3;
