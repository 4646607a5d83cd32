/** Cuts `text` to the code points that the server accepts, so that a long paste still searches. */
export function buildSearchText(text: string, maxLength: number): string {
  return [...text.trim()].slice(0, maxLength).join("");
}
