import { formatBrand } from "./formatBrand";

it.each([
  ["Honda", "혼다", "ko", "혼다"],
  ["Honda", "혼다", "en", "Honda"],
  ["BMW", "비엠더블유", "ko", "BMW"],
  ["Zontes", null, "ko", "Zontes"],
])("formats %s (%s) in %s as %s", (name, nameKo, language, expected) => {
  expect(formatBrand(name, nameKo, language)).toBe(expected);
});
