// Characters that a file system, a file URL or a right-to-left override would interpret.
const UNSAFE_RUN_PATTERN = /[\s\p{Cc}\p{Cf}\p{Cs}\\/:*?"<>|%#.]+/gu;
// Three such parts of four-byte characters stay under the 255-byte limit of a file name.
const MAX_PART_LENGTH = 20;

/** Joins up to three `parts`, which may be user text, into a file name that is safe everywhere. */
export function buildFileName(parts, extension) {
  const safeParts = parts.map(part =>
    Array.from(part.replace(UNSAFE_RUN_PATTERN, '_'))
      .slice(0, MAX_PART_LENGTH)
      .join(''),
  );
  return `${safeParts.join('_')}.${extension}`;
}
