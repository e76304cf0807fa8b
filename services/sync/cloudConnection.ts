import type { CloudStore } from "@/types/cloudStore";
import { CloudStoreError } from "./CloudStoreError";

const CALL_TIMEOUT_MS = 15_000;

/** A cloud store bound to one account, with a timeout on every call. */
export interface CloudConnection extends Omit<CloudStore, "getStatus"> {
  accountId: string;
}

/** Rejects when the store is unavailable. Once `isCancelled` returns true, every call rejects. */
export async function openConnection(
  cloudStore: CloudStore,
  isCancelled: () => boolean,
): Promise<CloudConnection> {
  const accountId = await getAccountId(cloudStore);

  // A first sync can take minutes, during which the user can switch accounts or turn sync off.
  async function callStore<Result>(call: () => Promise<Result>): Promise<Result> {
    if ((await getAccountId(cloudStore)) !== accountId) throw new CloudStoreError("accountChanged");
    if (isCancelled()) throw new CloudStoreError("temporary");
    return applyTimeout(call());
  }

  return {
    accountId,
    keepsOlderVersions: cloudStore.keepsOlderVersions,
    pullRecords: (cursor) => callStore(() => cloudStore.pullRecords(cursor)),
    pushRecords: (records) => callStore(() => cloudStore.pushRecords(records)),
    purgeRecords: (markers) => callStore(() => cloudStore.purgeRecords(markers)),
  };
}

async function getAccountId(cloudStore: CloudStore): Promise<string> {
  const status = await applyTimeout(cloudStore.getStatus());
  if (!status.isAvailable) throw new CloudStoreError(status.reason);
  return status.accountId;
}

function applyTimeout<Result>(call: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new CloudStoreError("temporary")), CALL_TIMEOUT_MS);
    call.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
