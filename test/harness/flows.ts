import { answerDialog } from "./systemControls";
import { fillField, openTab, pressButton } from "./userActions";

export async function addQuote(text: string) {
  await openTab("Add");
  await fillField("Quote", text);
  await pressButton("Save");
}

export async function openQuoteDetail({ text }: { text: string }) {
  await openTab("Library");
  await pressButton(text);
}

export async function deleteOpenQuote() {
  await pressButton("More actions");
  await answerDialog("Delete quote");
  await answerDialog("Delete");
}

export async function addReflection(body: string) {
  await pressButton("Add reflection");
  await fillField("Reflection", body);
  await pressButton("Save");
}

export async function pressSettingsRow(title: string) {
  await openTab("Settings");
  await pressButton(title);
}
