import { pickUniform, pickZipf, type GetRandom } from "./distributions";

const VOCABULARY_SIZE = 25_000;
const ACCENTED_WORD_SHARE = 0.004;

// Each list is in approximate order of frequency.
const COMMON_WORDS = splitList(`
  the of and to a in is that it you I not be for we are as with but have he all what was his one
  can they if your our or will by no who on do so at life my there from when which this an only
  more people love has their them than like us me never man her she world know things out time
  would make about don’t those because always good into must think how been nothing every own see
  great up it’s way were some other live heart being ever mind much most should well want day then
  without something little find long thing come feel go say even men too truth give take yet could
  soul again light work better still need first words believe whole old after before through person
  hope nature death art others beauty become human power night true happy eyes fear new book change
  years friend keep once while together enough moment place end right today silence learn dream
  reason thought kind home last small alone remember courage earth child wisdom read free water
  peace joy morning story hand open begin sea pain faith understand dark memory past future sun
  voice stars simple strange young write walk door road river tree house winter summer patience
  question answer attention habit freedom kindness garden mountain journey sorrow wonder quiet`);
const ONSETS = splitList(
  "s t m c p r d b l f h w n g v st pr tr ch sh br gr cl th fl sp pl cr k j",
);
const VOWELS = splitList("e a i o u ea ou ai ee oo");
const ACCENTED_VOWELS = splitList("é è á ö ü í ô å");
const CODAS = splitList("n r l t s m d nd st nt ck rt ll ng p v rn ss th sh");
const SUFFIXES = [
  "",
  ...splitList("e s ed ing er y ly al en ion ous est ure ent ance ity ish ive"),
];

/** Returns distinct words, most frequent first: common English words, then pseudowords. */
export function generateVocabulary(getRandom: GetRandom): string[] {
  const words = new Set(COMMON_WORDS);
  while (words.size < VOCABULARY_SIZE)
    words.add(generatePseudoword(ACCENTED_WORD_SHARE, getRandom));
  return [...words];
}

export function generatePseudoword(accentProbability: number, getRandom: GetRandom): string {
  const vowels = getRandom() < accentProbability ? ACCENTED_VOWELS : VOWELS;
  const prefix = getRandom() < 0.4 ? pickZipf(ONSETS, getRandom) + pickZipf(VOWELS, getRandom) : "";
  const stem =
    pickUniform(ONSETS, getRandom) + pickZipf(vowels, getRandom) + pickZipf(CODAS, getRandom);
  return prefix + stem + pickZipf(SUFFIXES, getRandom);
}

function splitList(list: string): string[] {
  return list.trim().split(/\s+/);
}
