import type { IncomingShare, IncomingShares } from "@/types/scan";

export class FakeIncomingShares implements IncomingShares {
  private pendingShare?: IncomingShare | Error;
  private readonly listeners = new Set<() => void>();

  takeShare = async () => {
    const share = this.pendingShare;
    this.pendingShare = undefined;
    if (share instanceof Error) throw share;
    return share;
  };

  subscribe = (listener: () => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  /** Simulates a share from another app. An Error simulates an unreadable image. */
  receiveShare(share: IncomingShare | Error) {
    this.pendingShare = share;
    for (const listener of this.listeners) listener();
  }
}
