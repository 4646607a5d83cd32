import { useEffect, useEffectEvent } from "react";
import type { FieldValues, UseFormReturn } from "react-hook-form";

/** An edit form opens with a cached `source`, which a fresh one replaces until the rider edits. */
export function useLatestFormValues<Source, Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  source: Source,
  convertToValues: (source: Source) => Values,
): void {
  const { isDirty } = form.formState;
  const showSource = useEffectEvent((latestSource: Source) => {
    if (!isDirty) form.reset(convertToValues(latestSource));
  });
  useEffect(() => showSource(source), [source]);
}
