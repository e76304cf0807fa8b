export const SCREEN_PADDING = 20;
export const CARD_RADIUS = 16;
export const HEADER_RADIUS = 24;
export const PILL_RADIUS = 26;
export const BUTTON_HEIGHT = 52;
export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 640;
/** From this window width, a tablet shows Library and Quote Detail side by side. */
export const SPLIT_VIEW_MIN_WIDTH = 768;
