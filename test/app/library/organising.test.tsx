import { fireEvent, screen } from "@testing-library/react-native";
import { deleteQuotes } from "@/services/journal/operations/deletion";
import {
  answerDialog,
  doublePressButton,
  fillField,
  getButton,
  getHeading,
  listDialogs,
  longPressElement,
  openQuoteDetail,
  openTab,
  pressAndroidBack,
  pressButton,
  pressCheckbox,
  pressSettingsRow,
  runAction,
  swipeElement,
  type TestApp,
} from "@/test/harness";
import {
  listVisibleQuotes,
  middleQuote,
  newestQuote,
  oldestQuote,
  reflection,
  renderLibrary,
} from "./libraryRecords";

const swipeRow = (translationX: number) => swipeElement(getButton(middleQuote.text), translationX);

async function deleteMiddleQuote() {
  await swipeRow(-200);
  await answerDialog("Delete");
}

async function readTagNames(app: TestApp, { id }: { id: string }) {
  const records = await app.readRecords();
  return records.getTagNames(records.getLiveQuote(id)!.tagIds);
}

describe("row actions", () => {
  const runAccessibilityAction = (actionName: string) =>
    runAction(() =>
      fireEvent(getButton(middleQuote.text), "accessibilityAction", {
        nativeEvent: { actionName },
      }),
    );

  it.each([
    ["a swipe right", () => swipeRow(200)],
    ["an accessibility action", () => runAccessibilityAction("favorite")],
  ])("marks a favorite by %s", async (_method, markFavorite) => {
    await renderLibrary();
    await markFavorite();
    await pressCheckbox("Favorites");
    expect(listVisibleQuotes()).toEqual([newestQuote, middleQuote]);
  });

  it.each([
    ["a swipe left", () => swipeRow(-200)],
    ["an accessibility action", () => runAccessibilityAction("delete")],
  ])("deletes by %s, after a confirmation", async (_method, requestDeletion) => {
    await renderLibrary();
    await requestDeletion();
    await answerDialog("Delete");
    expect(listVisibleQuotes()).toEqual([newestQuote, oldestQuote]);
  });

  it("keeps the quote when the confirmation is cancelled", async () => {
    await renderLibrary();
    await swipeRow(-200);
    await answerDialog("Cancel");
    expect(listVisibleQuotes()).toHaveLength(3);
  });

  it("restores the quote with its reflections on Undo", async () => {
    await renderLibrary();
    await deleteMiddleQuote();
    await pressButton("Undo");
    await pressButton(middleQuote.text);
    expect(screen.getByText(reflection.body)).toBeOnTheScreen();
  });

  it("reports a deletion that could not be stored", async () => {
    const app = await renderLibrary();
    app.storage.remainingWriteCount = 0;
    await deleteMiddleQuote();
    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
    expect(listVisibleQuotes()).toHaveLength(3);
  });
});

describe("multi-select", () => {
  async function renderSelection() {
    const app = await renderLibrary();
    await longPressElement(getButton(middleQuote.text));
    await pressCheckbox(oldestQuote.text);
    return app;
  }

  it("marks the selected quotes as favorites", async () => {
    await renderSelection();
    await pressButton("Favorite");
    expect(screen.getAllByRole("button", { name: "Remove from favorites" })).toHaveLength(3);
  });

  it("adds a new tag to the selected quotes", async () => {
    await renderSelection();
    await pressButton("Tag");
    await fillField("Find or create a tag", "work");
    await pressButton("New tag “work”");
    await pressButton("Tags");
    await pressCheckbox("work, 2 quotes");
    await pressButton("Done");
    expect(listVisibleQuotes()).toEqual([middleQuote, oldestQuote]);
  });

  it("deletes the selected quotes", async () => {
    await renderSelection();
    await pressButton("Delete");
    await answerDialog("Delete");
    expect(listVisibleQuotes()).toEqual([newestQuote]);
  });

  it("asks once after a double tap on Delete", async () => {
    await renderSelection();
    await doublePressButton("Delete");
    expect(listDialogs()).toMatchObject([{ title: "Delete 2 quotes?" }]);
  });

  it("selects only the filtered quotes with Select all", async () => {
    await renderLibrary();
    await pressCheckbox("Favorites");
    await pressButton("Sort and select");
    await answerDialog("Select quotes");
    await pressButton("Select all");
    expect(getHeading("1 selected")).toBeOnTheScreen();
  });

  it("never deletes a selected quote that the search hides", async () => {
    const app = await renderSelection();
    await fillField("Search", "Zola");
    await pressButton("Delete");
    await answerDialog("Delete");
    expect(await app.readQuotes()).toContainEqual(middleQuote);
  });

  it("drops a selected quote that another device deletes", async () => {
    const app = await renderSelection();
    await app.changeOnOtherDevice((journal) => deleteQuotes(journal, [oldestQuote.id]));
    expect(getHeading("1 selected")).toBeOnTheScreen();
  });

  it("ends on Android back, and stays in Library", async () => {
    await renderSelection();
    await pressAndroidBack();
    expect(getHeading("Library")).toBeOnTheScreen();
  });
});

describe("Tags", () => {
  async function chooseTagAction(label: string) {
    await pressSettingsRow("Tags");
    await pressButton("craft, 2 quotes");
    await answerDialog(label);
  }

  async function renameTag(name: string) {
    await chooseTagAction("Rename");
    await fillField("Name", name);
    await pressButton("Save");
  }

  async function deleteTag() {
    await chooseTagAction("Delete tag");
    await answerDialog("Delete");
  }

  it("renames a tag on its quotes", async () => {
    const app = await renderLibrary();
    await renameTag("skill");
    expect(getButton("skill, 2 quotes")).toBeOnTheScreen();
    expect(await readTagNames(app, middleQuote)).toEqual(["skill"]);
  });

  it("refuses a name over 40 characters", async () => {
    await renderLibrary();
    await renameTag("x".repeat(41));
    expect(screen.getByRole("alert")).toHaveTextContent(/longer than 40/);
  });

  it("asks before a rename merges two tags", async () => {
    await renderLibrary();
    await renameTag("TIME");
    expect(listDialogs()).toMatchObject([{ title: "Merge into “time”?" }]);
  });

  it("merges a tag into another", async () => {
    await renderLibrary();
    await chooseTagAction("Merge into…");
    await pressCheckbox("time, 2 quotes");
    await answerDialog("Merge");
    expect(getButton(/\d quotes$/)).toHaveAccessibleName("time, 3 quotes");
  });

  it("removes a deleted tag from its quotes", async () => {
    const app = await renderLibrary();
    await deleteTag();
    expect(await readTagNames(app, newestQuote)).toEqual(["time"]);
  });

  it("keeps Library's filter on a renamed tag", async () => {
    await renderLibrary();
    await chooseTagAction("Show quotes");
    await renameTag("skill");
    await pressButton("Back");
    await openTab("Library");
    expect(listVisibleQuotes()).toEqual([newestQuote, middleQuote]);
  });

  it("removes a deleted tag from Library's filter", async () => {
    await renderLibrary();
    await chooseTagAction("Show quotes");
    await deleteTag();
    await pressButton("Back");
    await openTab("Library");
    expect(listVisibleQuotes()).toHaveLength(3);
  });
});

describe("Recently deleted", () => {
  async function renderDeletedQuote() {
    const app = await renderLibrary();
    await deleteMiddleQuote();
    await pressSettingsRow("Recently deleted");
    return app;
  }

  it("lists a deleted quote with its remaining days", async () => {
    await renderDeletedQuote();
    expect(listVisibleQuotes()).toEqual([middleQuote]);
    expect(screen.getByText(/30 days left/)).toBeOnTheScreen();
  });

  it("restores a quote with its reflections", async () => {
    await renderDeletedQuote();
    await pressButton("Restore");
    await pressButton("Back");
    await openQuoteDetail(middleQuote);
    expect(screen.getByText(reflection.body)).toBeOnTheScreen();
  });

  it("erases the quote and its reflections from storage", async () => {
    const app = await renderDeletedQuote();
    await pressButton("Erase now");
    await answerDialog("Erase");
    const storedText = [...app.storage.values.values()].join();
    expect(storedText).not.toContain(middleQuote.text);
    expect(storedText).not.toContain(reflection.body);
  });

  it("keeps the quote when the erasure is cancelled", async () => {
    await renderDeletedQuote();
    await pressButton("Erase now");
    await answerDialog("Cancel");
    expect(listVisibleQuotes()).toEqual([middleQuote]);
  });

  it("is empty after 30 days", async () => {
    const app = await renderDeletedQuote();
    jest.setSystemTime(new Date(2027, 1, 9));
    await app.leaveAndReturn();
    expect(getHeading("Nothing deleted")).toBeOnTheScreen();
  });
});
