import { expect, test } from "@playwright/test";
import { TOURS } from "./tours/allTours";

for (const [tourName, runTour] of TOURS) {
  test(`no request leaves localhost in the ${tourName} states`, async ({
    page,
    context,
    baseURL,
  }) => {
    const origins = new Set<string>();
    context.on("request", (request) => origins.add(new URL(request.url()).origin));

    await runTour(page, async () => undefined);

    expect([...origins]).toEqual([baseURL]);
  });
}
