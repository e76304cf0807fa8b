import { useEffect, useState } from "react";
import { useServices } from "@/hooks/useServices";
import { useSession } from "@/hooks/useSession";

/** Requests access, and checks it again on each return to the app. Undefined until the answer. */
export function useCameraAccess(): boolean | undefined {
  const { cameraPermission, appLifecycle } = useServices();
  const { appLock } = useSession();
  const [isGranted, setIsGranted] = useState<boolean>();

  useEffect(() => {
    const denyAccess = (): void => setIsGranted(false);
    appLock.runWithoutLocking(cameraPermission.requestAccess).then(setIsGranted, denyAccess);
    return appLifecycle.subscribe((status) => {
      if (status === "active") cameraPermission.isGranted().then(setIsGranted, denyAccess);
    });
  }, [appLifecycle, appLock, cameraPermission]);

  return isGranted;
}
