import * as quoteRowModule from "@/components/library/QuoteRow";
import { LibraryEntries } from "@/services/search/LibraryEntries";
import { createQuote } from "@/test/factories";
import { openTab, pressButton, renderApp } from "@/test/harness";

const quote = createQuote({ text: "The changed quote." });
const otherQuotes = ["Second.", "Third."].map((text) => createQuote({ text, isFavorite: true }));

afterEach(() => {
  jest.restoreAllMocks();
});

describe.each([
  { change: "a favorite", buttonName: "Add to favorites" },
  { change: "a revisit", buttonName: quote.text },
])("$change", ({ buttonName }) => {
  async function openLibrary() {
    await renderApp({ quotes: [quote, ...otherQuotes] });
    await openTab("Library");
  }

  it("renders only the row of its quote", async () => {
    const rowSpy = jest.spyOn(quoteRowModule, "QuoteRow");
    await openLibrary();
    rowSpy.mockClear();

    await pressButton(buttonName);

    const renderedIds = new Set(rowSpy.mock.calls.map(([props]) => props.quote.id));
    expect(renderedIds).toEqual(new Set([quote.id]));
  });

  it("does not sort or filter the library again", async () => {
    await openLibrary();
    const sortSpy = jest.spyOn(LibraryEntries.prototype, "getSortedEntries");

    await pressButton(buttonName);

    expect(sortSpy).not.toHaveBeenCalled();
  });
});
