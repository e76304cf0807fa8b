import type { Entry } from "@/services/import/external/QuoteCollector";
import { formatPosition, parseTagNames } from "@/services/import/external/table/cellValues";
import type { FieldReaders } from "@/services/import/external/table/columns";

// A note can start with commands: ".h2" marks a heading, and ".hope" adds a tag.
const LEADING_COMMANDS_PATTERN = /^(?:(?:\.[^\s.\d]\S*|\.\.h\d)(?:\s+|$))+/;
const HEADING_PATTERN = /^\.*h\d$/i;
// "c1", "c2"… join highlights, which Readwise has done before it exports them.
const STATE_TAG_PATTERN = /^\.*(?:favorite|discard|[hc]\d)$/i;

function isStateTag(name: string): boolean {
  return STATE_TAG_PATTERN.test(name);
}

function formatSeconds(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(totalSeconds % 60).padStart(2, "0");
  return hours > 0 ? `${hours}:${minutes.padStart(2, "0")}:${seconds}` : `${minutes}:${seconds}`;
}

function formatLocation(location: string, locationType: string): string {
  if (location === "" || location === "0") return "";
  switch (locationType.toLowerCase()) {
    case "page":
      return formatPosition("p.", location);
    case "location":
      return formatPosition("loc.", location);
    case "time_offset":
      return Number.isInteger(Number(location)) ? formatSeconds(Number(location)) : location;
    // These are sort keys, which a reader cannot look up.
    case "order":
    case "offset":
      return "";
    default:
      return location;
  }
}

/** Removes the commands from the note of `entry`, and returns their names. */
function extractCommands(entry: Entry): string[] {
  const note = entry.reflectionBodies[0];
  const commands = note && LEADING_COMMANDS_PATTERN.exec(note)?.[0];
  if (!commands) return [];
  entry.reflectionBodies = note === commands ? [] : [note.slice(commands.length)];
  return parseTagNames(commands.replace(/(?:^|\s)\.+/g, ","));
}

/** Updates `entry` with Readwise's meaning of its row. Returns the kind of the row. */
export function applyReadwiseRules(
  entry: Entry,
  cells: string[],
  read: FieldReaders,
): "quote" | "heading" | "discard" {
  const commands = extractCommands(entry);
  // An export already lists the commands' tags, under their current names.
  const newNames = entry.tagNames.length > 0 ? commands.filter(isStateTag) : commands;
  const names = entry.tagNames.concat(newNames);
  const states = names.filter(isStateTag).map((name) => name.toLowerCase());

  entry.tagNames = names
    .concat(parseTagNames(read.documentTags(cells)))
    .filter((name) => !isStateTag(name));
  entry.isFavorite ||= states.includes("favorite");
  if (read.page(cells) === "") {
    entry.sourceLocation = formatLocation(read.location(cells), read.locationType(cells));
  }

  if (states.includes("discard")) return "discard";
  return states.some((state) => HEADING_PATTERN.test(state)) ? "heading" : "quote";
}
