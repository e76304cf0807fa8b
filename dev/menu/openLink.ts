import { openURL } from "expo-linking";
import { Platform } from "react-native";
import { browserStandIns } from "../standIns";

export function openLink(url: string): void {
  if (Platform.OS === "web") browserStandIns.linkSource.openUrl(url);
  else void openURL(url);
}
