import { Camera } from "expo-camera";
import type { CameraPermission } from "@/types/scan";

export const cameraPermission: CameraPermission = {
  isGranted: async () => (await Camera.getCameraPermissionsAsync()).granted,
  requestAccess: async () => (await Camera.requestCameraPermissionsAsync()).granted,
};
