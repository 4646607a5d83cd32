import { z } from "zod/v3";

import { createFormResolver } from "./createFormResolver";
import { createTextSchema } from "./createTextSchema";

const OPTIONS = { fields: {}, shouldUseNativeValidation: false };
const resolveForm = createFormResolver(
  z.object({ rider: z.object({ name: createTextSchema({ min: 2, max: 5 }) }) }),
);

it("returns the schema's output for valid values", () => {
  expect(resolveForm({ rider: { name: " Mina " } }, undefined, OPTIONS)).toEqual({
    values: { rider: { name: "Mina" } },
    errors: {},
  });
});

it("reports the first error of a field at the field's path", () => {
  expect(resolveForm({ rider: { name: "" } }, undefined, OPTIONS)).toMatchObject({
    errors: { rider: { name: { message: "required" } } },
  });
});
