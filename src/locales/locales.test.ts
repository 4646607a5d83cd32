import openApiDocument from "../../server/openapi.json";
import { en } from "./en";
import { ko } from "./ko";

function listEntries(value: unknown, key = ""): [string, string][] {
  if (typeof value === "string") return [[key, value]];
  return Object.entries(value as object).flatMap(([name, child]) =>
    listEntries(child, `${key}.${name}`),
  );
}

/** Korean has no singular form, so the `_one` keys exist in English only. */
function getVariablesByKey(texts: object) {
  return Object.fromEntries(
    listEntries(texts)
      .filter(([key]) => !key.endsWith("_one"))
      .map(([key, text]) => [key, [...new Set(text.match(/(?<={{)\w+/g))].sort()]),
  );
}

it("has the same keys and variables in English and Korean", () => {
  expect(getVariablesByKey(ko)).toEqual(getVariablesByKey(en));
});

it("translates every error code of the server", () => {
  const missingCodes = openApiDocument["x-error-codes"].filter((code) => !(code in en.errors));

  expect(missingCodes).toEqual([]);
});
