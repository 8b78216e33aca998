export const BYTE_ORDER_MARK = '\uFEFF';

/** Returns whether `bytes` starts with the bytes of `signature`. */
export function hasSignature(bytes, signature) {
  return signature.every((byte, index) => bytes[index] === byte);
}
