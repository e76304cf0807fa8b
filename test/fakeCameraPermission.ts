import type { CameraPermission } from "@/types/scan";

export class FakeCameraPermission implements CameraPermission {
  status: "undetermined" | "granted" | "denied" = "undetermined";
  /** The user's response to the system prompt, which appears only while `status` is undetermined. */
  promptResponse: "granted" | "denied" = "granted";

  isGranted = async () => this.status === "granted";

  requestAccess = async () => {
    if (this.status === "undetermined") this.status = this.promptResponse;
    return this.isGranted();
  };
}
