/** For comparing headings and words as people type them: without case, spaces or punctuation. */
export const simplify = (text: string) =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
