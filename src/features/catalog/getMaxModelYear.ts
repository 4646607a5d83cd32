export function getMaxModelYear(): number {
  return new Date().getFullYear() + 1;
}
