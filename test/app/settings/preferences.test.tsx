import { screen } from "@testing-library/react-native";
import { StatusBar } from "expo-status-bar";
import { DARK_PALETTE, LIGHT_PALETTE } from "@/constants/palettes";
import { createQuote } from "@/test/factories";
import {
  getHeading,
  getRadio,
  getSwitch,
  openTab,
  pickDateTime,
  pressButton,
  pressRadio,
  renderApp,
  toggleSwitch,
} from "@/test/harness";

const quote = createQuote();

async function renderSettings() {
  const app = await renderApp({ quotes: [quote] });
  await openTab("Settings");
  return app;
}

describe("appearance", () => {
  it("follows the system by default", async () => {
    await renderSettings();
    expect(getRadio("System")).toBeChecked();
  });

  it.each([
    ["Dark", DARK_PALETTE, "light"],
    ["Light", LIGHT_PALETTE, "dark"],
  ])("applies %s to the screen, status bar and dialogs", async (label, palette, statusBarStyle) => {
    const app = await renderSettings();
    await pressRadio(label);
    expect(getHeading("Settings")).toHaveStyle({ color: palette.text });
    expect(screen.UNSAFE_getByType(StatusBar).props.style).toBe(statusBarStyle);
    expect(app.systemUi.setAppearance).toHaveBeenLastCalledWith(label.toLowerCase());
  });

  it("survives a relaunch", async () => {
    const app = await renderSettings();
    await pressRadio("Dark");
    await app.relaunchApp();
    expect(getHeading("Today")).toHaveStyle({ color: DARK_PALETTE.text });
  });

  it("reports a choice that could not be stored", async () => {
    const app = await renderSettings();
    app.storage.remainingWriteCount = 0;
    await pressRadio("Dark");
    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
    expect(getRadio("System")).toBeChecked();
  });
});

describe("the default revisit mode", () => {
  it("is Today's mode after a relaunch", async () => {
    const app = await renderSettings();
    await pressRadio("Random");
    await app.relaunchApp();
    expect(getRadio("Random")).toBeChecked();
  });

  it("is not changed by the switch on Today", async () => {
    await renderApp({ quotes: [quote] });
    await pressRadio("Random");
    await openTab("Settings");
    expect(getRadio("Weighted")).toBeChecked();
  });
});

describe("the daily reminder", () => {
  async function renderReminder() {
    const app = await renderSettings();
    await toggleSwitch("Daily reminder");
    return app;
  }

  it("is off by default, with no permission request", async () => {
    const app = await renderSettings();
    expect(getSwitch("Daily reminder")).not.toBeChecked();
    expect(app.notificationScheduler.permissionRequestCount).toBe(0);
  });

  it("schedules a quote with its link", async () => {
    const app = await renderReminder();
    expect(app.notificationScheduler.pendingNotifications[0]).toMatchObject({
      body: expect.stringContaining(quote.text),
      url: `keepline://quote/${quote.id}`,
    });
  });

  it("uses the chosen time", async () => {
    const app = await renderReminder();
    const time = new Date(2027, 0, 9, 21, 15);
    await pressButton("Reminder time");
    await pickDateTime(time);
    expect(app.notificationScheduler.pendingNotifications[0].timestamp).toBe(time.getTime());
  });

  it("cancels its notifications when it is switched off", async () => {
    const app = await renderReminder();
    await toggleSwitch("Daily reminder");
    expect(app.notificationScheduler.pendingNotifications).toEqual([]);
  });

  it("stays off after a denial, and explains it", async () => {
    const app = await renderSettings();
    app.notificationScheduler.isPermissionGranted = false;
    await toggleSwitch("Daily reminder");
    expect(getSwitch("Daily reminder")).not.toBeChecked();
    expect(screen.getByText(/need notifications/)).toBeOnTheScreen();
  });

  it("explains a permission that is revoked later", async () => {
    const app = await renderReminder();
    app.notificationScheduler.isPermissionGranted = false;
    await app.leaveAndReturn();
    expect(screen.getByText(/need notifications/)).toBeOnTheScreen();
  });
});
