const MAX_INT8 = 127;

/** A vector with one byte per dimension. Its scale is arbitrary, which cosine similarity ignores. */
export interface QuantizedVector {
  values: Int8Array;
  norm: number;
}

/** Returns undefined for a zero vector, which has no direction. */
export function quantizeVector(vector: number[]): QuantizedVector | undefined {
  const maxMagnitude = Math.max(0, ...vector.map(Math.abs));
  if (maxMagnitude === 0) return undefined;
  const values = new Int8Array(
    vector.map((value) => Math.round((value / maxMagnitude) * MAX_INT8)),
  );
  return { values, norm: Math.sqrt(calculateDotProduct(values, values)) };
}

export function calculateCosineSimilarity(left: QuantizedVector, right: QuantizedVector): number {
  return calculateDotProduct(left.values, right.values) / (left.norm * right.norm);
}

function calculateDotProduct(left: Int8Array, right: Int8Array): number {
  const { length } = left;
  const unrolledLength = length - (length % 4);
  let sum = 0;
  let index = 0;
  // Unrolled, because the loop's own instructions are a large part of the cost without a JIT.
  for (; index < unrolledLength; index += 4) {
    sum +=
      left[index] * right[index] +
      left[index + 1] * right[index + 1] +
      left[index + 2] * right[index + 2] +
      left[index + 3] * right[index + 3];
  }
  for (; index < length; index++) sum += left[index] * right[index];
  return sum;
}
