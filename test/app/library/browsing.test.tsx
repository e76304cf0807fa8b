import { screen, within } from "@testing-library/react-native";
import { LIGHT_PALETTE } from "@/constants/palettes";
import { createQuote } from "@/test/factories";
import {
  answerDialog,
  deleteOpenQuote,
  fillField,
  getButton,
  getCheckbox,
  getHeading,
  listVisibleTexts,
  openTab,
  pressButton,
  pressCheckbox,
  pressLink,
  renderApp,
} from "@/test/harness";
import {
  listVisibleQuotes,
  middleQuote,
  newestQuote,
  oldestQuote,
  reflection,
  renderLibrary,
} from "./libraryRecords";

describe("sorting", () => {
  it("lists the newest quote first", async () => {
    await renderLibrary();
    expect(listVisibleQuotes()).toEqual([newestQuote, middleQuote, oldestQuote]);
  });

  it.each([
    ["Oldest first", [oldestQuote, middleQuote, newestQuote]],
    ["Author A–Z", [middleQuote, oldestQuote, newestQuote]],
  ])("sorts by %s", async (label, expectedQuotes) => {
    await renderLibrary();
    await pressButton("Sort and select");
    await answerDialog(label);
    expect(listVisibleQuotes()).toEqual(expectedQuotes);
  });
});

describe("rows", () => {
  it("shows the author and the reflection count", async () => {
    await renderLibrary();
    const row = within(getButton(middleQuote.text));
    expect(row.getByText("Anon")).toBeOnTheScreen();
    expect(row.getByLabelText("1 reflection")).toBeOnTheScreen();
  });

  it("renders only the rows near the viewport", async () => {
    await renderLibrary({
      quotes: Array.from({ length: 200 }, () => createQuote({ text: "Row" })),
    });
    expect(screen.getAllByText("Row").length).toBeLessThan(30);
  });
});

describe("search", () => {
  it.each([
    ["the text", "STREAM", newestQuote],
    ["an author with an accent", "emile", oldestQuote],
    ["the source", "wald", newestQuote],
  ])("matches %s", async (_field, searchText, expectedQuote) => {
    await renderLibrary();
    await fillField("Search", searchText);
    expect(listVisibleQuotes()).toEqual([expectedQuote]);
  });

  it("highlights the match", async () => {
    await renderLibrary();
    await fillField("Search", "emile");
    expect(screen.getByText("Émile")).toHaveStyle({ backgroundColor: LIGHT_PALETTE.highlight });
  });

  it("shows the matching passage of a reflection", async () => {
    await renderLibrary();
    await fillField("Search", "lighthouse");
    expect(screen.getByText(reflection.body)).toBeOnTheScreen();
  });

  it("shows a matching passage that lies past the excerpt", async () => {
    await renderLibrary();
    await fillField("Search", "halt");
    expect(screen.getByText(/^….*halt it\.$/)).toBeOnTheScreen();
  });

  it("clears the search and the filters from No matches", async () => {
    await renderLibrary();
    await pressCheckbox("Favorites");
    await fillField("Search", "zeppelin");
    expect(screen.getByText("No matches")).toBeOnTheScreen();

    await pressButton("Clear filters");
    expect(listVisibleQuotes()).toHaveLength(3);
  });

  it("lists close matches below No matches", async () => {
    await renderLibrary();
    await fillField("Search", "smoath slow");
    const expectedTexts = ["No matches", "Clear filters", "Close matches", middleQuote.text];
    expect(listVisibleTexts(expectedTexts)).toEqual(expectedTexts);
  });

  it("removes the close matches when the last one is deleted", async () => {
    await renderLibrary();
    await fillField("Search", "smoath slow");
    await pressButton(middleQuote.text);
    await deleteOpenQuote();
    expect(screen.queryByText("Close matches")).toBeNull();
  });
});

describe("filters", () => {
  it("filters by favorites", async () => {
    await renderLibrary();
    await pressCheckbox("Favorites");
    expect(listVisibleQuotes()).toEqual([newestQuote]);
  });

  it("requires every selected tag", async () => {
    await renderLibrary();
    await pressButton("Tags");
    await pressCheckbox("craft, 2 quotes");
    await pressCheckbox("time, 2 quotes");
    await pressButton("Done");
    expect(listVisibleQuotes()).toEqual([newestQuote]);
  });

  it.each([
    ["Author", "Anon, 1 quote", middleQuote],
    ["Source", "Walden, 1 quote", newestQuote],
  ])("filters by %s", async (filterName, option, expectedQuote) => {
    await renderLibrary();
    await pressButton(filterName);
    await pressCheckbox(option);
    expect(listVisibleQuotes()).toEqual([expectedQuote]);
  });

  it("searches within a filter's sheet", async () => {
    await renderLibrary();
    await pressButton("Author");
    await fillField("Search authors", "emi");
    expect(getCheckbox(/1 quote$/)).toHaveAccessibleName("Émile Zola, 1 quote");
  });

  it.each([
    ["Thoreau", [newestQuote]],
    ["Walden", [newestQuote]],
    ["craft", [newestQuote, middleQuote]],
  ])("opens the filter for %s from a quote", async (name, expectedQuotes) => {
    await renderLibrary();
    await pressButton(newestQuote.text);
    await pressLink(name);
    expect(getHeading("Library")).toBeOnTheScreen();
    expect(listVisibleQuotes()).toEqual(expectedQuotes);
  });

  it("opens a filter from Today a second time", async () => {
    await renderApp({ quotes: [newestQuote] });
    await pressLink("Thoreau");
    await openTab("Today");
    await pressLink("Walden");
    expect(getButton("Source: Walden")).toBeOnTheScreen();
  });
});

describe("on a tablet", () => {
  it("opens Quote Detail beside the list", async () => {
    await renderLibrary({ isTablet: true });
    await pressButton(middleQuote.text);
    expect(screen.getByText(reflection.body)).toBeOnTheScreen();
    expect(getButton(oldestQuote.text)).toBeOnTheScreen();
  });

  it("counts a revisit only for the quote that the user opens", async () => {
    const app = await renderLibrary({ isTablet: true });
    await pressButton(middleQuote.text);
    const revisitedQuotes = (await app.readQuotes()).filter(({ revisitCount }) => revisitCount > 0);
    expect(revisitedQuotes).toMatchObject([{ id: middleQuote.id }]);
  });

  it("shows the first quote beside the list after the open one is deleted", async () => {
    await renderLibrary({ isTablet: true });
    await pressButton(middleQuote.text);
    await deleteOpenQuote();
    expect(listVisibleQuotes()).toEqual([newestQuote, newestQuote, oldestQuote]);
  });
});
