// Derives every image in assets/images from assets/icon.svg.
import { join } from "node:path";
import sharp, { type Sharp } from "sharp";

const ASSETS_DIRECTORY = join(__dirname, "../assets");
const ICON_SIZE = 1024;
const TRANSPARENT = "#00000000";

// Scales the artwork into the adaptive icon's safe zone, a circle of 66 dp on a layer of 108 dp.
const ADAPTIVE_ICON_PADDING = 204;

const BACKGROUND_CSS = "#artwork { display: none }";
const FOREGROUND_CSS = "#sky { display: none }";
const LIGHT_SPLASH_CSS = `
  #sheet { fill: #C4E0F2 !important }
  feDropShadow { flood-color: #6B5A36 !important }`;
const DARK_CSS = `
  #sheet { fill: #263A47 !important }
  #card-top { stop-color: #3B4A47 !important }
  #card-bottom { stop-color: #2C3734 !important }
  #mark { fill: #B5D2A5 !important }
  #tape { fill: #B97B61 !important }
  feDropShadow { flood-color: black !important }`;
const MASK_CSS = `
  #sky, #mark { fill: black !important }
  #sheet { fill: #555555 !important; filter: none !important }
  #card { fill: white !important; filter: none !important }
  #tape { fill: #888888 !important }`;

const QUOTE_FONT = {
  font: "Literata 52",
  fontfile: require.resolve("@expo-google-fonts/literata/400Regular/Literata_400Regular.ttf"),
};
const AUTHOR_FONT = {
  font: "Figtree Semi-Bold 38",
  fontfile: require.resolve("@expo-google-fonts/figtree/600SemiBold/Figtree_600SemiBold.ttf"),
};

function renderIcon(...stylesheets: string[]): Sharp {
  const svg = stylesheets.length > 0 ? { stylesheet: stylesheets.join("\n") } : {};
  return sharp(join(ASSETS_DIRECTORY, "icon.svg"), { svg });
}

/** Renders the quotation mark alone in `color`, cropped to its bounds. */
function renderMark(color: string): Sharp {
  return renderIcon(
    "#sky, #sheet, #card, #tape { display: none }",
    `#mark { fill: ${color} !important }`,
  ).trim();
}

/** Renders the card in white with the mark cut out, for the icon that Android tints by alpha. */
async function renderSilhouette(): Promise<Sharp> {
  const alphaChannel = await renderIcon(MASK_CSS).extractChannel("red").toBuffer();
  const whiteImage = sharp({
    create: { width: ICON_SIZE, height: ICON_SIZE, channels: 3, background: "white" },
  });
  return sharp(await whiteImage.joinChannel(alphaChannel).png().toBuffer());
}

/** Fits `image` into a transparent square of `size` pixels, with `padding` pixels on each side. */
function fitImage(image: Sharp, size: number, padding: number): Sharp {
  const innerSize = size - 2 * padding;
  return image.resize(innerSize, innerSize, { fit: "contain", background: TRANSPARENT }).extend({
    top: padding,
    right: padding,
    bottom: padding,
    left: padding,
    background: TRANSPARENT,
  });
}

/** Renders the image that Android's widget picker shows, at 3x density. */
async function renderWidgetPreview(): Promise<Sharp> {
  const card = `<svg width="1014" height="474"><rect width="1014" height="474" rx="72" fill="#FFFDF7"/></svg>`;
  const mark = await renderMark("#E0A98F").resize(48).toBuffer();
  const quote = `<span color="#22302A">I went to the woods because I wished to live deliberately, to front only the essential facts of life.</span>`;
  const author = `<span color="#515D55">Henry David Thoreau</span>`;
  return sharp(Buffer.from(card)).composite([
    { left: 56, top: 54, input: mark },
    { left: 54, top: 120, input: { text: { ...QUOTE_FONT, text: quote, width: 906, rgba: true } } },
    { left: 54, top: 388, input: { text: { ...AUTHOR_FONT, text: author, rgba: true } } },
  ]);
}

async function writeIconVariants(): Promise<void> {
  const silhouette = await renderSilhouette();
  const foreground = renderIcon(FOREGROUND_CSS);
  const images = {
    // The App Store rejects a primary icon that has an alpha channel.
    "icon.png": renderIcon().removeAlpha(),
    "icon-dark.png": renderIcon(FOREGROUND_CSS, DARK_CSS),
    "android-icon-background.png": renderIcon(BACKGROUND_CSS),
    "android-icon-foreground.png": fitImage(foreground, ICON_SIZE, ADAPTIVE_ICON_PADDING),
    "android-icon-monochrome.png": fitImage(silhouette, ICON_SIZE, ADAPTIVE_ICON_PADDING),
    "notification-icon.png": fitImage(renderMark("white"), 96, 8),
    "splash-light.png": renderIcon(FOREGROUND_CSS, LIGHT_SPLASH_CSS),
    "splash-dark.png": renderIcon(FOREGROUND_CSS, DARK_CSS),
    "favicon.png": renderIcon().resize(48),
    "widget-preview.png": await renderWidgetPreview(),
  };
  for (const [fileName, image] of Object.entries(images)) {
    await image.png({ compressionLevel: 9 }).toFile(join(ASSETS_DIRECTORY, "images", fileName));
    console.log(`Wrote assets/images/${fileName}`);
  }
}

void writeIconVariants();
