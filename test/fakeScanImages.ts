import type { ScanImages } from "@/types/scan";

export class FakeScanImages implements ScanImages {
  isPickerCancelled = false;
  isImageUnreadable = false;
  /** The copies that were created and not yet deleted. */
  readonly temporaryUris = new Set<string>();
  private imageCount = 0;

  pickImage = async () => (this.isPickerCancelled ? undefined : this.createTemporaryImage());

  prepareImage = async (uri: string) => {
    if (this.isImageUnreadable) throw new Error(`Cannot decode the image at ${uri}.`);
    return { uri: this.createTemporaryImage(), width: 1170, height: 2532 };
  };

  deleteImage = async (uri: string) => {
    this.temporaryUris.delete(uri);
  };

  createTemporaryImage() {
    this.imageCount += 1;
    const uri = `file:///cache/image-${this.imageCount}.jpg`;
    this.temporaryUris.add(uri);
    return uri;
  }
}
