import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import type { FormSubmit } from "@/hooks/useFormSubmit";

interface SubmitButtonProps {
  label: string;
  submission: FormSubmit;
}

export function SubmitButton({ label, submission }: SubmitButtonProps): ReactElement {
  const { submit, isSubmitting, errorMessage } = submission;
  return (
    <>
      {errorMessage !== null && <Notice tone="danger" message={errorMessage} />}
      <Button variant="filled" label={label} loading={isSubmitting} onPress={submit} />
    </>
  );
}
