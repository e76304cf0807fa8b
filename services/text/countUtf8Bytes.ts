const ENCODER = new TextEncoder();

export function countUtf8Bytes(text: string): number {
  return ENCODER.encode(text).length;
}
