/** Lower-case words of one Kindle language. A new language needs only a new row of `LOCALES`. */
interface Locale {
  highlight: string[];
  note: string[];
  bookmark: string[];
  article?: string[];
  /** Precedes the page number. */
  pagePrefix?: string[];
  /** Follows the page number. */
  pageSuffix?: string[];
  location: string[];
  /** Joins the ends of a range, where a dash does not. */
  rangeSeparator?: string[];
  /** From January. Absent where months are numbers. */
  months?: string[];
  beforeNoon?: string[];
  afterNoon?: string[];
  unknownAuthor: string[];
  /** Identifies the placeholder in angle brackets that replaces text past the clipping limit. */
  clippingLimit: string[];
  /** A whole placeholder that also occurs without angle brackets. */
  bareClippingLimit?: string[];
}

// prettier-ignore
export const LOCALES: Record<string, Locale> = {
  english: {
    highlight: ["highlight"], note: ["note"], bookmark: ["bookmark"], article: ["clip this article"],
    pagePrefix: ["page"], location: ["location", "loc."],
    months: ["january", "february", "march", "april", "may", "june", "july", "august",
      "september", "october", "november", "december"],
    beforeNoon: ["am", "a.m."], afterNoon: ["pm", "p.m."],
    unknownAuthor: ["unknown", "unknown author", "n/a"], clippingLimit: ["clipping limit"],
  },
  german: {
    highlight: ["markierung"], note: ["notiz"], bookmark: ["lesezeichen"], article: ["artikel"],
    pagePrefix: ["seite"], location: ["position", "pos."],
    months: ["januar", "februar", "märz", "april", "mai", "juni", "juli", "august",
      "september", "oktober", "november", "dezember"],
    unknownAuthor: ["unbekannt"], clippingLimit: ["maximale anzahl an clipboard"],
  },
  spanish: {
    highlight: ["subrayado", "resaltado"], note: ["nota"], bookmark: ["marcador"],
    pagePrefix: ["página"], location: ["posición"],
    months: ["enero", "febrero", "marzo", "abril", "mayo", "junio", "julio", "agosto",
      "septiembre", "octubre", "noviembre", "diciembre"],
    beforeNoon: ["a. m."], afterNoon: ["p. m."],
    unknownAuthor: ["desconocido"], clippingLimit: ["límite de recortes"],
  },
  french: {
    highlight: ["surlignement"], note: ["note"], bookmark: ["signet"],
    pagePrefix: ["page"], location: ["emplacement"],
    months: ["janvier", "février", "mars", "avril", "mai", "juin", "juillet", "août",
      "septembre", "octobre", "novembre", "décembre"],
    unknownAuthor: ["inconnu"], clippingLimit: ["atteint la limite"],
  },
  portuguese: {
    highlight: ["destaque"], note: ["nota"], bookmark: ["marcador"],
    pagePrefix: ["página"], location: ["posição", "pos."], rangeSeparator: ["a"],
    months: ["janeiro", "fevereiro", "março", "abril", "maio", "junho", "julho", "agosto",
      "setembro", "outubro", "novembro", "dezembro"],
    unknownAuthor: ["desconhecido"], clippingLimit: ["limite de recortes"],
  },
  italian: {
    highlight: ["evidenziazione"], note: ["nota"], bookmark: ["segnalibro"],
    pagePrefix: ["pagina"], location: ["posizione"],
    months: ["gennaio", "febbraio", "marzo", "aprile", "maggio", "giugno", "luglio", "agosto",
      "settembre", "ottobre", "novembre", "dicembre"],
    unknownAuthor: ["sconosciuto"], clippingLimit: ["raggiunto il limite"],
  },
  dutch: {
    highlight: ["highlight", "markering"], note: ["notitie"], bookmark: ["bladwijzer"],
    pagePrefix: ["pagina"], location: ["locatie"], rangeSeparator: ["t/m"],
    months: ["januari", "februari", "maart", "april", "mei", "juni", "juli", "augustus",
      "september", "oktober", "november", "december"],
    unknownAuthor: ["onbekend"], clippingLimit: ["limiet voor"],
  },
  russian: {
    highlight: ["выделенный отрывок"], note: ["заметка"], bookmark: ["закладка"],
    pagePrefix: ["странице", "страница"], location: ["местоположение", "место", "месте"],
    months: ["января", "февраля", "марта", "апреля", "мая", "июня", "июля", "августа",
      "сентября", "октября", "ноября", "декабря"],
    unknownAuthor: ["неизвестный", "неизвестный автор"], clippingLimit: ["вы достигли"],
  },
  japanese: {
    highlight: ["ハイライト"], note: ["メモ"], bookmark: ["ブックマーク"],
    pageSuffix: ["ページ"], location: ["位置no.", "位置 no."],
    beforeNoon: ["午前"], afterNoon: ["午後"],
    unknownAuthor: ["不明"], clippingLimit: ["クリップの上限"],
  },
  chinese: {
    highlight: ["标注"], note: ["笔记"], bookmark: ["书签"], article: ["文章剪切"],
    pageSuffix: ["页"], location: ["位置"],
    beforeNoon: ["上午"], afterNoon: ["下午"],
    unknownAuthor: ["未知"], clippingLimit: ["剪贴上限"],
    bareClippingLimit: ["您已达到本内容的剪贴上限"],
  },
};

/** Returns the source of a regular expression that matches `field`'s words in any language. */
export function getWordPattern(field: keyof Locale): string {
  const words = Object.values(LOCALES).flatMap((locale) => locale[field] ?? []);
  return `(?:${[...new Set(words)].join("|").replaceAll(".", "\\.")})`;
}

const UNKNOWN_AUTHOR_PATTERN = new RegExp(`^${getWordPattern("unknownAuthor")}$`, "i");

/** Whether `author` is what an e-reader writes for a book without one. */
export function isUnknownAuthor(author: string): boolean {
  return UNKNOWN_AUTHOR_PATTERN.test(author);
}
