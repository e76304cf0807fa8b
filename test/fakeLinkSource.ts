import type { LinkSource } from "@/types/links";

export class FakeLinkSource implements LinkSource {
  private readonly listeners = new Set<(url: string) => void>();
  private launchUrl?: string;

  subscribe(listener: (url: string) => void) {
    const { launchUrl } = this;
    this.launchUrl = undefined;
    this.listeners.add(listener);
    if (launchUrl) listener(launchUrl);
    return () => void this.listeners.delete(listener);
  }

  /** Without a subscriber, `url` becomes the launch URL. */
  openUrl(url: string) {
    if (this.listeners.size === 0) this.launchUrl = url;
    for (const listener of this.listeners) listener(url);
  }
}
