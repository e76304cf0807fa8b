import type { FileTransfer, PickedFile, SharedFile } from "@/types/files";

export const browserFileTransfer: FileTransfer = { pickFile, shareFile };

function pickFile(): Promise<PickedFile | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement("input");
    input.type = "file";
    input.addEventListener("cancel", () => resolve(undefined));
    input.addEventListener("change", () => {
      const file = input.files?.[0];
      resolve(file && { name: file.name, size: file.size, readText: () => file.text() });
    });
    input.click();
  });
}

async function shareFile({ name, content, mimeType }: SharedFile): Promise<void> {
  const url = URL.createObjectURL(new Blob([content], { type: mimeType }));
  downloadUrl(url, name);
  URL.revokeObjectURL(url);
}

export function downloadUrl(url: string, fileName: string): void {
  const link = document.createElement("a");
  link.href = url;
  link.download = fileName;
  link.click();
}
