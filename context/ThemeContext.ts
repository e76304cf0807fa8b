import { createContext } from "react";
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from "@/constants/palettes";

export interface Theme {
  isDark: boolean;
  palette: Palette;
  /** `boxShadow` values for controls and cards, and for the quote card. */
  shadows: { low: string; high: string };
}

function createTheme(isDark: boolean, palette: Palette): Theme {
  const low = `0px 1px 3px ${palette.shadow}`;
  return { isDark, palette, shadows: { low, high: `${low}, 0px 10px 24px ${palette.shadow}` } };
}

export const LIGHT_THEME = createTheme(false, LIGHT_PALETTE);
export const DARK_THEME = createTheme(true, DARK_PALETTE);

export const ThemeContext = createContext(LIGHT_THEME);
