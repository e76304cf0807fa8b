import { screen } from "@testing-library/react-native";
import { createQuote } from "@/test/factories";
import {
  ACTION_DURATION_MS,
  advanceClock,
  deleteOpenQuote,
  doublePressButton,
  fillField,
  getButton,
  listAnnouncements,
  listVisibleTexts,
  openQuoteDetail,
  openTab,
  pressButton,
  pressRadio,
  renderApp,
  swipeElement,
  type TestApp,
} from "@/test/harness";

const texts = ["Rivers carve valleys.", "Music heals sorrow.", "Rivers flood valleys."];
const quotes = texts.map((text) => createQuote({ text }));
const [quote] = quotes;

const getCardText = () => listVisibleTexts(texts).join();
const swipeCard = (translationX: number) =>
  swipeElement(screen.getByText(getCardText()), translationX);

async function collectCardTexts(cardCount: number) {
  const cardTexts = [getCardText()];
  while (cardTexts.length < cardCount) {
    await pressButton("Next");
    cardTexts.push(getCardText());
  }
  return cardTexts;
}

describe("the card", () => {
  it("shows the first quote as soon as it is saved", async () => {
    await renderApp();
    await pressButton("Add a quote");
    await fillField("Quote", quote.text);
    await pressButton("Save");
    expect(getCardText()).toBe(quote.text);
  });

  it("marks its quote as a favorite", async () => {
    const app = await renderApp({ quotes: [quote] });
    await pressButton("Add to favorites");
    expect(getButton("Remove from favorites")).toBeOnTheScreen();
    expect(await app.readQuotes()).toMatchObject([{ isFavorite: true }]);
  });

  it("reports a favorite that could not be stored", async () => {
    const app = await renderApp({ quotes: [quote] });
    app.storage.remainingWriteCount = 0;
    await pressButton("Add to favorites");
    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
    expect(getButton("Add to favorites")).toBeOnTheScreen();
  });

  it("survives a tab switch", async () => {
    await renderApp({ quotes });
    const [, cardText] = await collectCardTexts(2);
    await openTab("Settings");
    await openTab("Today");
    expect(getCardText()).toBe(cardText);
  });

  it("is replaced when its quote is deleted", async () => {
    await renderApp({ quotes });
    const deletedText = getCardText();
    await pressButton("Open");
    await deleteOpenQuote();
    expect(texts.filter((text) => text !== deletedText)).toContain(getCardText());
  });

  it("is announced after Next", async () => {
    await renderApp({ quotes });
    await pressButton("Next");
    expect(listAnnouncements()).toEqual([getCardText()]);
  });

  it("is not announced when it changes behind another tab", async () => {
    await renderApp({ quotes });
    await openQuoteDetail({ text: getCardText() });
    await deleteOpenQuote();
    expect(listAnnouncements()).toEqual(["Quote deleted"]);
  });
});

describe("modes", () => {
  it("never shows a quote twice in a row in Random", async () => {
    await renderApp({ quotes: quotes.slice(0, 2) });
    await pressRadio("Random");
    const [first, second, ...laterTexts] = await collectCardTexts(6);
    expect(second).not.toBe(first);
    expect(laterTexts).toEqual([first, second, first, second]);
  });

  it("visits every quote once in Similar Chain", async () => {
    await renderApp({ quotes });
    await pressRadio("Similar Chain");
    expect(new Set(await collectCardTexts(3))).toEqual(new Set(texts));
  });

  it("starts a new chain after the last quote", async () => {
    await renderApp({ quotes, settings: { defaultRevisitMode: "chain" } });
    const cardTexts = await collectCardTexts(4);
    expect(cardTexts.slice(0, 2)).toContain(cardTexts[3]);
  });
});

describe("Next and Previous", () => {
  it("disables Previous on the first card", async () => {
    await renderApp({ quotes });
    expect(getButton("Previous")).toBeDisabled();
  });

  it("returns to the earlier card with Previous", async () => {
    await renderApp({ quotes });
    const cardTexts = await collectCardTexts(3);
    await pressButton("Previous");
    expect(getCardText()).toBe(cardTexts[1]);
  });

  it("explains Next when there is only one quote", async () => {
    await renderApp({ quotes: [quote] });
    await pressButton("Next");
    expect(screen.getByText(/only quote/)).toBeOnTheScreen();
  });

  it.each(["Weighted", "Similar Chain"])(
    "shows one card after a double tap in %s",
    async (mode) => {
      await renderApp({ quotes });
      await pressRadio(mode);
      await doublePressButton("Next");
      expect(listVisibleTexts(texts)).toHaveLength(1);
    },
  );

  it("shows the next card after a swipe left", async () => {
    await renderApp({ quotes });
    const firstText = getCardText();
    await swipeCard(-200);
    expect(texts.filter((text) => text !== firstText)).toContain(getCardText());
  });

  it("shows the earlier card after a swipe right", async () => {
    await renderApp({ quotes });
    const [firstText] = await collectCardTexts(2);
    await swipeCard(200);
    expect(getCardText()).toBe(firstText);
  });

  it("keeps the card after a short drag", async () => {
    await renderApp({ quotes });
    const firstText = getCardText();
    await swipeCard(-30);
    expect(getCardText()).toBe(firstText);
  });
});

describe("revisit counting", () => {
  async function readRevisitCount(app: TestApp) {
    return (await app.readQuotes()).reduce((sum, { revisitCount }) => sum + revisitCount, 0);
  }

  it("counts a card at 2 seconds, and not before", async () => {
    const app = await renderApp({ quotes: [quote] });
    await advanceClock(1_999 - ACTION_DURATION_MS);
    expect(await readRevisitCount(app)).toBe(0);

    await advanceClock(1);
    expect(await app.readQuotes()).toEqual([
      { ...quote, revisitCount: 1, lastRevisitedAt: app.getNow().toISOString() },
    ]);
  });

  it("does not count cards that are skipped", async () => {
    const app = await renderApp({ quotes });
    await advanceClock(1_200);
    await pressButton("Next");
    await advanceClock(1_200);
    expect(await readRevisitCount(app)).toBe(0);
  });

  it.each(["Library", "Add"])("does not count time on %s", async (tabName) => {
    const app = await renderApp({ quotes });
    await openTab(tabName);
    await advanceClock(5_000);
    expect(await readRevisitCount(app)).toBe(0);
  });

  it.each(["inactive", "background"] as const)("does not count time while %s", async (status) => {
    const app = await renderApp({ quotes });
    await app.setAppStatus(status);
    await advanceClock(5_000);
    await app.setAppStatus("active");
    expect(await readRevisitCount(app)).toBe(0);
  });

  it("counts Quote Detail at once", async () => {
    const app = await renderApp({ quotes });
    await pressButton("Open");
    expect(await readRevisitCount(app)).toBe(1);
  });

  it.each([
    { minuteCount: 4, expectedCount: 1 },
    { minuteCount: 6, expectedCount: 2 },
  ])(
    "counts two views $minuteCount minutes apart as $expectedCount",
    async ({ minuteCount, expectedCount }) => {
      const app = await renderApp({ quotes });
      await openQuoteDetail(quote);
      await pressButton("Back");
      await advanceClock(minuteCount * 60_000);
      await pressButton(quote.text);
      expect(await readRevisitCount(app)).toBe(expectedCount);
    },
  );
});
