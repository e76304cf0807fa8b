import { Figtree_400Regular } from "@expo-google-fonts/figtree/400Regular";
import { Figtree_600SemiBold } from "@expo-google-fonts/figtree/600SemiBold";
import { Literata_400Regular } from "@expo-google-fonts/literata/400Regular";
import { Literata_400Regular_Italic } from "@expo-google-fonts/literata/400Regular_Italic";
import { Literata_600SemiBold } from "@expo-google-fonts/literata/600SemiBold";
import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { useFonts } from "expo-font";
import { FONT_FAMILIES } from "@/constants/typography";

/** Returns true once the fonts have loaded or failed. After a failure, system fonts are used. */
export function useBundledFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [FONT_FAMILIES.serif]: Literata_400Regular,
    [FONT_FAMILIES.serifItalic]: Literata_400Regular_Italic,
    [FONT_FAMILIES.serifBold]: Literata_600SemiBold,
    [FONT_FAMILIES.sans]: Figtree_400Regular,
    [FONT_FAMILIES.sansBold]: Figtree_600SemiBold,
    ...MaterialCommunityIcons.font,
  });
  return isLoaded || error !== null;
}
