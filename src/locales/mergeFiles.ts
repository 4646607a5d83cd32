interface LocaleFile {
  errors?: Record<string, string>;
  fieldErrors?: Record<string, string>;
  [key: string]: unknown;
}

type ErrorTexts = Required<Pick<LocaleFile, "errors" | "fieldErrors">>;

/**
 * Puts each feature's texts under its name, and gathers the `errors` and `fieldErrors` of `shared`
 * and of every feature at the top level, where the server's codes are looked up.
 */
export function mergeFiles<Shared extends ErrorTexts, Features extends Record<string, LocaleFile>>(
  shared: Shared,
  features: Features,
): Shared & Features {
  const files: LocaleFile[] = [shared, ...Object.values(features)];
  return {
    ...shared,
    ...features,
    errors: Object.assign({}, ...files.map((file) => file.errors)),
    fieldErrors: Object.assign({}, ...files.map((file) => file.fieldErrors)),
  };
}
