import { millisecondsInDay } from "date-fns/constants";
import { deriveId } from "@/services/journal/deriveId";
import { NOW } from "@/test/factories";
import { MemoryStorage } from "@/test/memoryStorage";
import { launchDevice, type SyncDevice } from "../syncDevice";
import { FaultyCloudStore } from "./FaultyCloudStore";
import type { Fault, Step, UserAction } from "./scenario";
import type { SimulatedCloud } from "./simulatedClouds";
import { TextLedger, USER_ACTIONS, type OpenEditor } from "./userActions";

const OFFLINE_DURATION_MS = 60 * millisecondsInDay;
const SETTLE_ROUND_COUNT = 5;

interface RunningDevice extends SyncDevice {
  cloudStore: FaultyCloudStore;
  openEditors: OpenEditor[];
}

/** Devices with the real engine, journal operations and storage format, around one cloud. */
export class Simulation {
  readonly ledger = new TextLedger();
  readonly devices: RunningDevice[] = [];
  readonly cloud: SimulatedCloud;
  private nowMs = NOW.getTime();
  private idCount = 0;
  private readonly offlineUntilMs: number[] = [];
  private readonly delayedPushes: (() => Promise<unknown>)[] = [];
  private readonly generateId = () => deriveId(String(this.idCount++));

  constructor(
    createCloud: (generateId: () => string) => SimulatedCloud,
    private readonly clockSkewsMs: number[],
  ) {
    this.cloud = createCloud(this.generateId);
  }

  /** Starts from one quote and one reflection that every device has synced. */
  async runSteps(steps: Step[]) {
    for (const index of this.clockSkewsMs.keys()) await this.launchApp(index, new MemoryStorage());
    await this.performAction(0, { name: "addQuote", targetIndex: 0 });
    await this.performAction(0, { name: "addReflection", targetIndex: 0 });
    for (const index of this.devices.keys()) await this.syncDevice(index);
    for (const step of steps) await this.runStep(step);
  }

  /** Lets `dayCount` days pass, then syncs every device several times without faults. */
  async settleDevices(dayCount: number) {
    this.nowMs += dayCount * millisecondsInDay;
    this.offlineUntilMs.fill(0);
    for (let round = 0; round < SETTLE_ROUND_COUNT; round++) {
      for (const index of this.devices.keys()) await this.syncDevice(index);
    }
  }

  private async runStep({ deviceIndex, elapsedMs, command, writeCountBeforeCrash }: Step) {
    const index = deviceIndex % this.devices.length;
    const { storage } = this.devices[index];
    this.nowMs += elapsedMs;
    storage.remainingWriteCount = writeCountBeforeCrash ?? Infinity;

    if (command.kind === "act") await this.performAction(index, command.action);
    if (command.kind === "sync") await this.syncDevice(index, command);
    if (command.kind === "goOffline") this.offlineUntilMs[index] = this.nowMs + OFFLINE_DURATION_MS;
    if (command.kind === "deleteCloud") this.cloud.deleteRecords();

    storage.remainingWriteCount = Infinity;
    if (writeCountBeforeCrash !== undefined) await this.launchApp(index, storage);
  }

  private async launchApp(index: number, storage: MemoryStorage) {
    const cloudStore = new FaultyCloudStore(this.cloud.createStore(index), this.delayedPushes);
    const device = await launchDevice({
      storage,
      cloudStore,
      appVersion: "1.0.0",
      getNow: () => new Date(this.nowMs + this.clockSkewsMs[index]),
      generateId: this.generateId,
    });
    this.devices[index] = { ...device, cloudStore, openEditors: [] };
  }

  private async performAction(index: number, { name, targetIndex }: UserAction) {
    const { journal, openEditors, storage } = this.devices[index];
    try {
      await USER_ACTIONS[name]({
        journal,
        openEditors,
        ledger: this.ledger,
        selectTarget: (candidates) => candidates[targetIndex % candidates.length],
      });
    } catch (error) {
      const isCrash = storage.remainingWriteCount === 0;
      if (!isCrash) throw error;
    }
  }

  private async syncDevice(
    index: number,
    { fault, actionDuringPush }: { fault?: Fault; actionDuringPush?: UserAction } = {},
  ) {
    const { cloudStore, networkMonitor, engine } = this.devices[index];
    const earlierPushes = this.delayedPushes.splice(0);
    networkMonitor.setOnline(this.nowMs >= (this.offlineUntilMs[index] ?? 0));
    cloudStore.fault = fault;
    cloudStore.onPush = actionDuringPush && (() => this.performAction(index, actionDuringPush));
    this.cloud.prepareSync?.(index, fault);

    await engine.syncNow();
    await engine.answerAccountQuestion(true);
    await Promise.allSettled(earlierPushes.map((applyPush) => applyPush()));
  }
}
