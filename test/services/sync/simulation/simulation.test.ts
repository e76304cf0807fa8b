import * as fc from "fast-check";
import { getRecordText, isDeletionMarker } from "@/services/journal/deletionMarker";
import { mergeRecords } from "@/services/journal/mergeRecords";
import { decodePayload, getRecordKey } from "@/services/sync/cloudPayload";
import { listStoredRecords } from "@/services/sync/storedRecords";
import type { SyncDevice } from "../syncDevice";
import { scenarioArbitrary } from "./scenario";
import { createDirectoryCloud, createZoneCloud } from "./simulatedClouds";
import { Simulation } from "./Simulation";

const SEED_COUNT = Number(process.env.SYNC_SIMULATION_RUNS ?? 30);
const SEEDS = Array.from({ length: SEED_COUNT }, (_, index) => index + 1);

/** Returns each record's data by key. Merging a record with itself only sorts its `editIds`. */
function getSnapshot({ records }: SyncDevice) {
  return Object.fromEntries(
    listStoredRecords(records).map((record) => [
      getRecordKey(record),
      mergeRecords(record, record).record.data,
    ]),
  );
}

function expectConvergence({ devices }: Simulation) {
  for (const device of devices) {
    expect(device.getStatus()).toEqual({ kind: "on" });
    expect(device.countDirtyRecords()).toBe(0);
    expect(getSnapshot(device)).toEqual(getSnapshot(devices[0]));
  }
}

function expectNoLostText({ devices: [{ records }], ledger }: Simulation) {
  const liveRecords = listStoredRecords(records).filter(({ data }) => !data.deletedAt);
  const liveTexts = liveRecords.map(({ data }) => getRecordText(data));
  const lostTexts = ledger.listRequiredTexts().filter((text) => !liveTexts.includes(text));
  expect({ lostTexts }).toEqual({ lostTexts: [] });
}

function expectNoDeletedContent({ devices: [{ records }], cloud }: Simulation) {
  const deletedKeys = listStoredRecords(records)
    .filter(({ data }) => !!data.deletedAt)
    .map(getRecordKey);
  const unpurgedRecords = cloud
    .listRecords()
    .filter(({ key }) => deletedKeys.includes(key))
    .filter((cloudRecord) => !isDeletionMarker(decodePayload(cloudRecord)!.data));
  expect({ unpurgedRecords }).toEqual({ unpurgedRecords: [] });
}

describe.each([
  ["a record zone", createZoneCloud],
  ["a directory", createDirectoryCloud],
])("devices that sync through %s", (_, createCloud) => {
  it.each(SEEDS)("converge, lose no text and purge deleted content (seed %i)", async (seed) => {
    const property = fc.asyncProperty(scenarioArbitrary, async ({ clockSkewsMs, steps }) => {
      const simulation = new Simulation(createCloud, clockSkewsMs);
      await simulation.runSteps(steps);

      await simulation.settleDevices(0);
      expectNoLostText(simulation);
      expectConvergence(simulation);

      await simulation.settleDevices(40);
      expectNoLostText(simulation);
      expectNoDeletedContent(simulation);
    });
    await fc.assert(property, { seed, numRuns: 1, unbiased: true });
  });
});
