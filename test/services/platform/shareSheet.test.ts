import { Share } from "react-native";
import { captureRef } from "react-native-view-shot";
import { shareFile } from "@/services/platform/fileTransfer";
import { shareSheet } from "@/services/platform/shareSheet";

jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn() }));
jest.mock("@/services/platform/fileTransfer", () => ({ shareFile: jest.fn() }));

it("shares text as the message, which both platforms read", async () => {
  const shareSpy = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  await shareSheet.shareText("Slow is smooth");
  expect(shareSpy).toHaveBeenCalledWith({ message: "Slow is smooth" });
});

it("shares a view as a PNG file", async () => {
  jest.mocked(captureRef).mockResolvedValue("iVBORw0KGgo=");
  await shareSheet.shareView({ current: null });
  expect(shareFile).toHaveBeenCalledWith(
    { name: "keepline-quote.png", content: "iVBORw0KGgo=", mimeType: "image/png" },
    "base64",
  );
});

it("rejects when the view cannot be captured", async () => {
  jest.mocked(captureRef).mockRejectedValue(new Error("No view"));
  await expect(shareSheet.shareView({ current: null })).rejects.toThrow("No view");
});
