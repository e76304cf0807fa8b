export const IMPORT_SOURCES = [
  {
    icon: "tablet",
    title: "Kindle",
    description: "My Clippings.txt",
    steps: [
      "Connect your Kindle to a computer with its cable.",
      "Open the Kindle’s documents folder.",
      "Send My Clippings.txt to this device.",
    ],
  },
  {
    icon: "marker",
    title: "Readwise",
    description: "CSV export",
    steps: ["Open Export on the Readwise website.", "Choose CSV and save the file."],
  },
  {
    icon: "book-open-variant",
    title: "Goodreads",
    description: "CSV export of your quotes",
    steps: [
      "Open your quotes on the Goodreads desktop website.",
      "Choose Export My Quotes and save the file.",
    ],
  },
  {
    icon: "book-outline",
    title: "KOReader",
    description: "JSON export",
    steps: [
      "Open Tools, then Export highlights.",
      "Choose the JSON format, and export one book or all.",
      "Send the file from KOReader’s clipboard folder to this device.",
    ],
  },
  {
    icon: "table",
    title: "Spreadsheet",
    description: "CSV, TSV or a JSON list",
    steps: [
      "Give the column of quotes the heading Quote.",
      "Add Author, Source, Page, Tags, Note, Favorite or Date if you have them.",
      "Save it as CSV UTF-8.",
    ],
  },
  {
    icon: "format-quote-open",
    title: "Keepline",
    description: "A JSON export from any device",
    steps: [
      "In Keepline on the other device, open Settings.",
      "Choose Export JSON and send the file here.",
    ],
  },
] as const;
