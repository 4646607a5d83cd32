const MAX_EXCERPT_LENGTH = 240;

/** More than a card shows, as one paragraph, so that a row never lays out a whole body. */
export function getExcerpt(body: string): string {
  return body.replace(/\s+/g, " ").slice(0, MAX_EXCERPT_LENGTH);
}
