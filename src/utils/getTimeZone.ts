/** Returns the IANA name of the zone that `Date` uses. It is slow on Hermes: avoid it in a render. */
export function getTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}
