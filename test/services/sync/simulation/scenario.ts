import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from "date-fns/constants";
import * as fc from "fast-check";
import { USER_ACTIONS, type UserActionName } from "./userActions";

const CLOCK_SKEWS_MS = [0, 0, 5 * millisecondsInMinute, -millisecondsInHour, 3 * millisecondsInDay];

const userActionArbitrary = fc.record({
  name: fc.constantFrom(...(Object.keys(USER_ACTIONS) as UserActionName[]), "editQuote"),
  /** Selects the record to act on, modulo the number of candidates. */
  targetIndex: fc.nat(3),
});

const faultArbitrary = fc.constantFrom(
  "pullTimeout",
  "appliedPushTimeout",
  "delayedPush",
  "quota",
  "delayedFiles",
  "truncatedFiles",
);

/** The number of storage writes after which the app crashes and relaunches. */
const crashArbitrary = fc.oneof(
  { weight: 5, arbitrary: fc.constant(undefined) },
  { weight: 1, arbitrary: fc.nat(6) },
);

const commandArbitrary = fc.oneof(
  { weight: 24, arbitrary: fc.record({ kind: fc.constant("act"), action: userActionArbitrary }) },
  {
    weight: 18,
    arbitrary: fc.record({
      kind: fc.constant("sync"),
      fault: fc.option(faultArbitrary, { freq: 2, nil: undefined }),
      actionDuringPush: fc.option(userActionArbitrary, { freq: 2, nil: undefined }),
    }),
  },
  { weight: 2, arbitrary: fc.record({ kind: fc.constant("goOffline") }) },
  { weight: 1, arbitrary: fc.record({ kind: fc.constant("deleteCloud") }) },
);

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(5),
  elapsedMs: fc.oneof(
    { weight: 6, arbitrary: fc.constantFrom(0, 1_000, millisecondsInHour) },
    { weight: 1, arbitrary: fc.constantFrom(20 * millisecondsInDay, 31 * millisecondsInDay) },
  ),
  command: commandArbitrary,
  writeCountBeforeCrash: crashArbitrary,
});

export const scenarioArbitrary = fc.record({
  /** One entry per device. */
  clockSkewsMs: fc.array(fc.constantFrom(...CLOCK_SKEWS_MS), { minLength: 2, maxLength: 3 }),
  steps: fc.array(stepArbitrary, { maxLength: 160, size: "max" }),
});

type Generated<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;
export type Step = Generated<typeof stepArbitrary>;
export type Fault = Generated<typeof faultArbitrary>;
export type UserAction = Generated<typeof userActionArbitrary>;
