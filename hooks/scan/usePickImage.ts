import { useSetToast } from "@/hooks/ui/useToast";
import { useServices } from "@/hooks/useServices";
import { useSession } from "@/hooks/useSession";
import { useSingleFlight } from "@/hooks/useSingleFlight";

/** Returns a function that opens the photo picker, and resolves to undefined without a photo. */
export function usePickImage(): () => Promise<string | undefined> {
  const { scanImages } = useServices();
  const { appLock } = useSession();
  const setToast = useSetToast();
  const runOnce = useSingleFlight();
  return async () => {
    try {
      return await runOnce(() => appLock.runWithoutLocking(scanImages.pickImage));
    } catch {
      setToast({ message: "Couldn’t open that photo. Try another one." });
      return undefined;
    }
  };
}
