import { screen } from "@testing-library/react-native";
import { renderLibrary } from "@/test/app/library/libraryRecords";
import { fillField, getField, rotateWindow } from "@/test/harness";

it("shows no Quote Detail beside Library", async () => {
  await renderLibrary();
  await rotateWindow();
  expect(screen.queryByRole("button", { name: "Add reflection" })).toBeNull();
});

it("keeps the search text through a rotation", async () => {
  await renderLibrary();
  await fillField("Search", "smooth");
  await rotateWindow();
  expect(getField("Search")).toHaveDisplayValue("smooth");
});
