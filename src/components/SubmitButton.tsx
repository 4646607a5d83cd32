import type { ReactElement } from "react";

import type { FormSubmit } from "@/hooks/useFormSubmit";

import { Button } from "./Button";
import { Notice } from "./Notice";

interface SubmitButtonProps {
  label: string;
  submission: FormSubmit;
  variant?: "filled" | "danger";
  disabled?: boolean;
}

export function SubmitButton({
  label,
  submission,
  variant = "filled",
  disabled,
}: SubmitButtonProps): ReactElement {
  const { submit, isSubmitting, errorMessage } = submission;
  return (
    <>
      {errorMessage !== null && <Notice tone="danger" message={errorMessage} />}
      <Button
        variant={variant}
        label={label}
        loading={isSubmitting}
        disabled={disabled}
        onPress={submit}
      />
    </>
  );
}
