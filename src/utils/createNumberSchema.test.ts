import { createNumberSchema, createOptionalNumberSchema } from "./createNumberSchema";

const RULE = { min: 0, max: 20_000 };

it("converts a number as riders type it", () => {
  expect(createNumberSchema(RULE).parse(" 12,480 km")).toBe(12_480);
});

it("converts the empty text of an optional field to null", () => {
  expect(createOptionalNumberSchema(RULE).parse(" ")).toBeNull();
});

it.each([
  ["", "required"],
  ["abc", "not_a_number"],
  ["1.5", "not_an_integer"],
  ["-1", "out_of_range"],
  ["20001", "out_of_range"],
])("refuses %j with %s", (text, code) => {
  expect(createNumberSchema(RULE).safeParse(text).error?.issues[0]?.message).toBe(code);
});
