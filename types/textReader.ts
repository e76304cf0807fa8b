/** Fractions of the image's size, from 0 to 1, measured from its top left corner. */
export interface BoundingBox {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** One recognised line. */
export interface TextBlock {
  text: string;
  box: BoundingBox;
}

export interface TextReader {
  readText(imageUri: string): Promise<TextBlock[]>;
}
