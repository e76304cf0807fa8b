import { useContext } from "react";
import { type Theme, ThemeContext } from "@/context/ThemeContext";

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
