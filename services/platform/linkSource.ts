import * as Linking from "expo-linking";
import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  getLastNotificationResponse,
} from "expo-notifications";
import type { LinkSource } from "@/types/links";

/**
 * Reports opened URLs and tapped notifications. Both libraries keep their last value, so each is
 * cleared on delivery: a later subscriber must not receive it again.
 */
export const linkSource: LinkSource = {
  subscribe(listener) {
    function deliverUrl(url: string | null): void {
      Linking.clearInitialURL();
      if (url) listener(url);
    }

    function deliverNotificationUrl(): void {
      const response = getLastNotificationResponse();
      clearLastNotificationResponse();
      const url = response?.notification.request.content.data?.url;
      if (typeof url === "string") listener(url);
    }

    const urlSubscription = Linking.addEventListener("url", ({ url }) => deliverUrl(url));
    const notificationSubscription =
      addNotificationResponseReceivedListener(deliverNotificationUrl);
    deliverUrl(Linking.getLinkingURL());
    deliverNotificationUrl();

    return () => {
      urlSubscription.remove();
      notificationSubscription.remove();
    };
  },
};
