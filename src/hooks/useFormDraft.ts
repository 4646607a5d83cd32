import { randomUUID } from "expo-crypto";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import type { FieldValues, UseFormReturn } from "react-hook-form";

import { hasErrorCode } from "@/api/errors";

import { useWriteDraft, type Draft } from "./useDraftStorage";

interface FormDraftOptions<Values> {
  accountId: string;
  storageKey: string;
  storedDraft: Draft<Values> | null;
  /** The form without a draft. */
  initialValues: Values;
  /** The server's error code for an id that belongs to a deleted object. */
  idConflictCode: string;
  /** Values for which it is true leave no draft. */
  isBlank?: (values: Values) => boolean;
}

interface FormDraft {
  hasDraft: boolean;
  /** Calls `sendRequest` with the draft's id, so that every retry addresses one object. */
  publishDraft<Result>(sendRequest: (id: string) => Promise<Result>): Promise<Result>;
  clearDraft(): void;
}

/** Stores every change of `form`, so that leaving needs no question. */
export function useFormDraft<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  options: FormDraftOptions<Values>,
): FormDraft {
  const { accountId, storageKey, storedDraft, initialValues, idConflictCode, isBlank } = options;
  const writeDraft = useWriteDraft<Values>(accountId, storageKey);
  const draftId = useRef(storedDraft?.id ?? randomUUID());
  const [hasDraft, setHasDraft] = useState(storedDraft !== null);

  function saveDraft(): void {
    writeDraft({ id: draftId.current, values: form.getValues() });
    setHasDraft(true);
  }

  function deleteDraft(): void {
    // What follows is another object, which must not replace one already sent.
    draftId.current = randomUUID();
    writeDraft(null);
    setHasDraft(false);
  }

  const handleChange = useEffectEvent(() =>
    isBlank?.(form.getValues()) ? deleteDraft() : saveDraft(),
  );
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        // A reset names no field.
        callback: ({ name }) => name && handleChange(),
      }),
    [form],
  );

  async function publishDraft<Result>(
    sendRequest: (id: string) => Promise<Result>,
  ): Promise<Result> {
    try {
      return await sendRequest(draftId.current);
    } catch (error) {
      if (!hasErrorCode(error, idConflictCode)) throw error;
      // An earlier send arrived without an answer, and the rider has deleted its object since.
      draftId.current = randomUUID();
      saveDraft();
      return sendRequest(draftId.current);
    }
  }

  function clearDraft(): void {
    form.reset(initialValues);
    deleteDraft();
  }

  return { hasDraft, publishDraft, clearDraft };
}
