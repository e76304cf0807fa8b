import { normalizeText } from "@/services/text/normalizeText";

it.each([
  ["Café Élan", "cafe elan"],
  ["Straße", "strasse"],
  ["Søren Łukasz Đorđe", "soren lukasz dorde"],
  ["Æsop’s œuvre", "aesop's oeuvre"],
  ["İstanbul ılık", "istanbul ilik"],
  ["ΛΌΓΟΣ", "λογοσ"],
  ["“ﬁne”", '"fine"'],
  ["one\n two\tthree\u00a0four", "one two three four"],
])("normalizes %j to %j", (text, expected) => {
  expect(normalizeText(text)).toBe(expected);
});

it.each([
  ["Hindi", "कुल", "कल"],
  ["Japanese", "がき", "かき"],
  ["Korean", "한", "하"],
])("keeps distinct %s words distinct", (_language, text, otherText) => {
  expect(normalizeText(text)).not.toContain(normalizeText(otherText));
});
