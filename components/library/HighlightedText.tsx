import type { ReactNode } from "react";
import { Text } from "react-native";
import { AppText, type AppTextProps } from "@/components/AppText";
import { useTheme } from "@/hooks/ui/useTheme";
import { findMatchRange } from "@/services/search/matchRange";
import { truncateCodePoints } from "@/services/text/codePoints";
import { collapseWhitespace } from "@/services/text/normalizeText";
import { getTextAlignment } from "@/services/text/textAlignment";

// More than the widest row shows. Measuring the rest of a long quote would slow scrolling.
const MAX_PREVIEW_LENGTH = 320;

interface HighlightedTextProps extends AppTextProps {
  text: string;
  searchText?: string;
}

/** The first lines of `text`, with the first match of `searchText` highlighted. */
export function HighlightedText({
  text,
  searchText = "",
  style,
  ...props
}: HighlightedTextProps): ReactNode {
  const { palette } = useTheme();
  const preview = truncateCodePoints(collapseWhitespace(text), MAX_PREVIEW_LENGTH);
  const range = findMatchRange(preview, searchText);
  return (
    <AppText {...props} style={[{ textAlign: getTextAlignment(preview) }, style]}>
      {preview.slice(0, range?.start)}
      {range && (
        <Text style={{ backgroundColor: palette.highlight, color: palette.text }}>
          {preview.slice(range.start, range.end)}
        </Text>
      )}
      {range && preview.slice(range.end)}
    </AppText>
  );
}
