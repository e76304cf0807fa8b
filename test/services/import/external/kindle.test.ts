import { parseTitleLine } from "@/services/import/external/kindle/parseTitleLine";
import { parseExternalFile } from "@/services/import/parseExternalFile";

const TITLE_LINE = "Middlemarch (Eliot, George)";
const DATE = "Added on Monday, March 8, 2021 10:52:57 PM";
const PLACEHOLDER = "<You have reached the clipping limit for this item>";

function createRecord(metadataLine: string, body: string, titleLine = TITLE_LINE) {
  return `\uFEFF${titleLine}\r\n${metadataLine}\r\n\r\n${body}\r\n==========\r\n`;
}

function createHighlight(range: string, body: string, titleLine?: string) {
  return createRecord(`- Your Highlight on Location ${range} | ${DATE}`, body, titleLine);
}

function createNote(location: number, body: string, titleLine?: string) {
  return createRecord(`- Your Note on Location ${location} | ${DATE}`, body, titleLine);
}

function createTimedRecord(description: string, time: string, body: string) {
  return createRecord(`- Your ${description} | Added on Friday, 1 January 2021 ${time}`, body);
}

function parseRecords(...records: string[]) {
  return parseExternalFile(records.join(""));
}

function parseTexts(...records: string[]) {
  return parseRecords(...records).quotes.map((quote) => quote.text);
}

function parseNotes(...records: string[]) {
  return parseRecords(...records).quotes.map((quote) => quote.reflectionBodies);
}

describe("Kindle metadata", () => {
  // prettier-ignore
  it.each([
    ["p. vii", "- Highlight on Page vii | Loc. 96-98  | Added on Monday, March 08, 2021, 10:52 PM"],
    ["loc. 1134-1137", "- Highlight Loc. 1134-37  | Added on Tuesday, 9 March 21 03:52:00 Greenwich Mean Time"],
    ["loc. 96", "- Your Highlight at location 96-96 | Added on Monday, 8 March 2021 22:52:00"],
    ["loc. 96-98", "- Markierung Pos. 96-98  | Hinzugefügt am Dienstag, 9. März 2021 4.52 Uhr GMT+01:00"],
    ["p. 7", "- Deine Markierung auf Seite 7 | bei Position 96-98 | Hinzugefügt am Montag, 8. März 2021 22:52:00"],
    ["loc. 96-98", "- Tu subrayado en la posición 96-98 | Añadido el lunes, 8 de marzo de 2021 22:52:00"],
    ["p. 7", "- Votre surlignement sur la page 7 | emplacement 96-98 | Ajouté le lundi 8 mars 2021 22:52:00"],
    ["p. 7-8", "- Seu destaque na página 7-8 | Adicionado: segunda-feira, 8 de março de 2021 22:52:00"],
    ["loc. 998-1011", "- Destaque Pos. 998 a 1.011  | Data de adição: terça-feira, 9 de março de 2021 05h52min00s GMT+02:00"],
    ["p. 7", "- La tua evidenziazione a pagina 7 | Aggiunto in data lunedì 8 marzo 2021 22:52:00"],
    ["loc. 96-98", "- Je highlight op locatie 96 t/m 98 | Toegevoegd op maandag 8 maart 2021 22:52:00"],
    ["loc. 96-98", "– Ваш выделенный отрывок в месте 96–98 | Добавлено: понедельник, 8 марта 2021 г. в 22:52:00"],
    ["p. 7", "- 7ページ|位置No. 96-98のハイライト |作成日: 2021年3月8日月曜日 22:52:00"],
    ["p. 7", "- 您在第 7 页（位置 #96-98）的标注 | 添加于 2021年3月8日星期一 下午10:52:00"],
  ])("reads %s and the date from %s", (sourceLocation, metadataLine) => {
    expect(parseRecords(createRecord(metadataLine, "One.")).quotes).toMatchObject([
      { text: "One.", sourceLocation, createdAt: "2021-03-09T03:52:00.000Z" },
    ]);
  });

  it("treats an unknown kind with a range as a highlight", () => {
    expect(parseTexts(createRecord(`- Your Underline at 4-5 | ${DATE}`, "One."))).toEqual(["One."]);
  });

  it("reports an unknown kind without a range", () => {
    const { invalid } = parseRecords(createRecord(`- Twoja notatka 4 | ${DATE}`, "One."));
    expect(invalid).toEqual([
      { label: "Clipping 1, Middlemarch", reason: expect.stringMatching(/language/) },
    ]);
  });
});

describe("parseTitleLine", () => {
  it.each([
    ["Emma (Austen, Jane)", "Emma", "Jane Austen"],
    ["Emma (Vintage) (Jane Austen (ed.))", "Emma (Vintage)", "Jane Austen (ed.)"],
    ["Emma", "Emma", ""],
    ["Emma (Unknown)", "Emma", ""],
    ["Tales (Lamb, Charles;Lamb, Mary;)", "Tales", "Charles Lamb, Mary Lamb"],
    ["Tales (Le Guin, Ursula K.)", "Tales", "Ursula K. Le Guin"],
    ["Tales (Charles Lamb, Mary Lamb)", "Tales", "Charles Lamb, Mary Lamb"],
    ["Poems (Anne, Emily and Charlotte)", "Poems", "Anne, Emily and Charlotte"],
    ["Letters (Martin Luther King, Jr.)", "Letters", "Martin Luther King, Jr."],
  ])("reads %s", (line, source, author) => {
    expect(parseTitleLine(line)).toEqual({ source, author });
  });
});

describe("Kindle records", () => {
  it("keeps a separator that is only part of a line", () => {
    expect(parseTexts(createHighlight("1-2", "a ==========\r\nb"))).toEqual(["a ==========\nb"]);
  });

  it("detects a file whose first title looks like JSON", () => {
    expect(parseRecords(createHighlight("1-2", "One.", "[1] Emma")).format).toBe("kindle");
  });

  it.each([
    ["Lectures (2010)", "Lectures (2010)"],
    ["Livro (Desconhecido(a))", "Livro"],
  ])("finds no author in %s", (titleLine, source) => {
    expect(parseRecords(createHighlight("1-2", "One.", titleLine)).quotes).toMatchObject([
      { source, author: undefined },
    ]);
  });

  it("reads a record without a title", () => {
    expect(parseTexts(createHighlight("1-2", "One.", ""))).toEqual(["One."]);
  });

  it("reports a record without a metadata line", () => {
    const { invalid } = parseRecords(createHighlight("1-2", "One."), "Stray text");
    expect(invalid).toEqual([{ label: "Clipping 2", reason: expect.stringMatching(/missing/) }]);
  });

  it.each([
    [/bookmark/, createRecord(`- Your Bookmark on Location 4 | ${DATE}`, "")],
    [/article/, createRecord(`- Clip This Article at Location 4 | ${DATE}`, "News.")],
    [/empty highlight/, createHighlight("1-2", "\u200B ")],
    [/clipping limit/, createHighlight("1-2", ` ${PLACEHOLDER}`)],
    [/clipping limit/, createHighlight("1-2", "<このアイテムのクリップの上限に達しました>")],
    [/clipping limit/, createHighlight("1-2", "您已达到本内容的剪贴上限")],
  ])("skips a record with the reason %s", (expectedReason, record) => {
    expect(parseRecords(record)).toMatchObject({
      quotes: [],
      skipped: [
        { label: "Clipping 1, Middlemarch", reason: expect.stringMatching(expectedReason) },
      ],
    });
  });

  it("keeps and reports text that the clipping limit truncated", () => {
    expect(parseRecords(createHighlight("1-2", `One tw ${PLACEHOLDER}`))).toMatchObject({
      quotes: [{ text: "One tw" }],
      omissions: [{ reason: expect.stringMatching(/clipping limit/) }],
    });
  });

  it("keeps other text in angle brackets", () => {
    expect(parseTexts(createHighlight("1-2", "<a real aside>"))).toEqual(["<a real aside>"]);
  });
});

describe("resized Kindle highlights", () => {
  it.each([
    ["extended", "One.", "One. Two."],
    ["shortened", "One. Two.", "Two."],
  ])("keeps the latest text of a highlight that was %s", (_, earlierText, laterText) => {
    const texts = parseTexts(
      createHighlight("1-2", earlierText),
      createHighlight("2-3", laterText),
    );
    expect(texts).toEqual([laterText]);
  });

  it.each([
    ["other text", createHighlight("2-3", "Two.")],
    ["a disjoint range", createHighlight("8-9", "One. Two.")],
    ["another book", createHighlight("1-2", "One. Two.", "Emma")],
  ])("keeps both highlights if the later one has %s", (_, record) => {
    expect(parseTexts(createHighlight("1-2", "One."), record)).toHaveLength(2);
  });

  it.each([
    ["is inside it", "It", "Wait. It is late.", "9-9"],
    ["also begins it", "It", "It is late.", "9-9"],
    ["also ends it", "late.", "It is late.", "1-1"],
  ])("keeps a highlight when a neighboring word that %s is highlighted", (_, word, text, range) => {
    expect(parseTexts(createHighlight("1-9", text), createHighlight(range, word))).toEqual([
      text,
      word,
    ]);
  });

  it("keeps the latest text of a highlight that was shortened at both ends", () => {
    const excerpt = "The second sentence stays.";
    const texts = parseTexts(
      createHighlight("1-9", `One. ${excerpt} Three.`),
      createHighlight("4-5", excerpt),
    );
    expect(texts).toEqual([excerpt]);
  });

  it("keeps a highlight whose extension has an unreadable character", () => {
    const text = "Все счастливые семьи";
    expect(
      parseTexts(createHighlight("1-2", text), createHighlight("1-3", `${text} \uFFFD`)),
    ).toEqual([text]);
  });

  it("prefers the full text to a later one that the clipping limit truncated", () => {
    const texts = parseTexts(
      createHighlight("1-2", "One two."),
      createHighlight("1-2", `One t ${PLACEHOLDER}`),
    );
    expect(texts).toEqual(["One two."]);
  });
});

describe("Kindle notes", () => {
  it("attaches a note that precedes its highlight", () => {
    expect(parseNotes(createNote(2, "Yes"), createHighlight("1-3", "One."))).toEqual([["Yes"]]);
  });

  it("prefers the highlight that ends at the note", () => {
    const notes = parseNotes(
      createHighlight("1-2", "One."),
      createHighlight("2-3", "Two."),
      createNote(2, "Yes"),
    );
    expect(notes).toEqual([["Yes"], []]);
  });

  it("prefers the highlight on the page that was saved with the note", () => {
    const notes = parseNotes(
      createRecord("- Your Highlight on page 7 | Added on Friday, 1 January 2021 9:00:00", "One."),
      createRecord(`- Your Note on page 7 | ${DATE}`, "Yes"),
      createRecord(`- Your Highlight on page 7 | ${DATE}`, "Two."),
    );
    expect(notes).toEqual([[], ["Yes"]]);
  });

  it("prefers a highlight saved in the note's second to one that ends at the note", () => {
    const notes = parseNotes(
      createTimedRecord("Highlight on Location 1-2", "9:00:05", "One."),
      createTimedRecord("Note on Location 2", "9:00:30", "Yes"),
      createTimedRecord("Highlight on Location 2-3", "9:00:30", "Two."),
    );
    expect(notes).toEqual([[], ["Yes"]]);
  });

  it("prefers the highlight that ends at the note when times have no seconds", () => {
    const notes = parseNotes(
      createTimedRecord("Highlight on Location 1-2", "9:00", "One."),
      createTimedRecord("Note on Location 2", "9:01", "Yes"),
      createTimedRecord("Highlight on Location 2-3", "9:01", "Two."),
    );
    expect(notes).toEqual([["Yes"], []]);
  });

  it("prefers an earlier highlight on the page to one made after the note", () => {
    const notes = parseNotes(
      createTimedRecord("Highlight on page 7", "9:00:05", "One."),
      createTimedRecord("Note on page 7", "9:00:30", "Yes"),
      createTimedRecord("Note on page 7", "9:00:45", "No"),
      createTimedRecord("Highlight on page 7", "9:01:30", "Two."),
    );
    expect(notes).toEqual([["Yes", "No"], []]);
  });

  it("moves a note to the resized highlight", () => {
    const notes = parseNotes(
      createHighlight("1-5", "One. Two."),
      createNote(5, "Yes"),
      createHighlight("1-2", "One."),
    );
    expect(notes).toEqual([["Yes"]]);
  });

  it("keeps only the longer version of an extended note", () => {
    const notes = parseNotes(
      createHighlight("1-2", "One."),
      createNote(2, "Yes"),
      createNote(2, "Yes, but"),
    );
    expect(notes).toEqual([["Yes, but"]]);
  });

  it.each([
    ["is in another book", createHighlight("1-2", "One.", "Emma")],
    ["is past the clipping limit", createHighlight("1-2", PLACEHOLDER)],
  ])("reports the text of a note if the only highlight %s", (_, record) => {
    expect(parseRecords(record, createNote(2, "Yes")).invalid).toEqual([
      { label: "Clipping 2, Middlemarch", reason: expect.stringContaining("Your note: “Yes”") },
    ]);
  });
});
