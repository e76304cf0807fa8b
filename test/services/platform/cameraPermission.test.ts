import { Camera, type PermissionResponse } from "expo-camera";
import { cameraPermission } from "@/services/platform/cameraPermission";

jest.mock("expo-camera", () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));

const { getCameraPermissionsAsync, requestCameraPermissionsAsync } = jest.mocked(Camera);

it.each([true, false])("isGranted returns the current status, %s", async (granted) => {
  getCameraPermissionsAsync.mockResolvedValueOnce({ granted } as PermissionResponse);

  expect(await cameraPermission.isGranted()).toBe(granted);
});

it.each([true, false])("requestAccess returns the prompt's result, %s", async (granted) => {
  requestCameraPermissionsAsync.mockResolvedValueOnce({ granted } as PermissionResponse);

  expect(await cameraPermission.requestAccess()).toBe(granted);
});
