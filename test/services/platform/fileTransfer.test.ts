import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { parseExternalFile } from "@/services/import/parseExternalFile";
import { createFileTransfer } from "@/services/platform/fileTransfer";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

afterEach(() => jest.restoreAllMocks());

describe("pickFile", () => {
  async function pickBytes(bytes: Uint8Array) {
    const file = new File(Paths.cache, "quotes.csv");
    file.write(new Uint8Array(bytes));
    const assets = [{ uri: file.uri, name: file.name, lastModified: 0 }];
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
    return { file, pickedFile: (await createFileTransfer().pickFile())! };
  }

  it("resolves to undefined when the picker is cancelled", async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
    expect(await createFileTransfer().pickFile()).toBeUndefined();
  });

  it("measures a file whose size the picker omits", async () => {
    const { pickedFile } = await pickBytes(Buffer.from("Café"));
    expect(pickedFile.size).toBe(5);
  });

  it("returns the text on every read", async () => {
    const { pickedFile } = await pickBytes(Buffer.from("Café"));
    expect([await pickedFile.readText(), await pickedFile.readText()]).toEqual(["Café", "Café"]);
  });

  it.each(["latin1", "utf16le"] as const)("leads to the UTF-8 message for %s", async (encoding) => {
    const { pickedFile } = await pickBytes(Buffer.from("Quote\nCafé\n", encoding));
    const text = await pickedFile.readText();
    expect(() => parseExternalFile(text)).toThrow("Save it as UTF-8");
  });

  it("deletes the temporary copy on iOS", async () => {
    const { file, pickedFile } = await pickBytes(Buffer.from("Café"));
    await pickedFile.readText();
    expect(file.exists).toBe(false);
  });

  it("keeps the user's original on Android", async () => {
    jest.replaceProperty(Platform, "OS", "android");
    const { file, pickedFile } = await pickBytes(Buffer.from("Café"));
    await pickedFile.readText();
    expect(file.exists).toBe(true);
  });
});

describe("shareFile", () => {
  async function shareContent(content: string) {
    await createFileTransfer().shareFile({ name: "a.md", content, mimeType: "text/markdown" });
    const [uri, options] = jest.mocked(shareAsync).mock.lastCall!;
    return { file: new File(uri), options };
  }

  it("shares a file with the latest content", async () => {
    await shareContent("An earlier export");
    const { file } = await shareContent("Café");
    expect(await file.text()).toBe("Café");
  });

  it("passes the MIME type and an anchor for iPad", async () => {
    const { options } = await shareContent("Café");
    expect(options).toEqual({
      mimeType: "text/markdown",
      anchor: { x: expect.any(Number), y: expect.any(Number) },
    });
  });

  it.each([
    ["keeps", 9, true],
    ["deletes", 11, false],
  ])("%s the file at a launch %i minutes later", async (_, minuteCount, isKept) => {
    const { file } = await shareContent("Café");
    jest.spyOn(Date, "now").mockReturnValue(file.lastModified! + minuteCount * 60_000);
    createFileTransfer();
    expect(file.exists).toBe(isKept);
  });
});
