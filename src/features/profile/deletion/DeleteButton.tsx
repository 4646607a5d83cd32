import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import type { FormSubmit } from "@/hooks/useFormSubmit";

export function DeleteButton({ submission }: { submission: FormSubmit }): ReactElement {
  const { t } = useTranslation();
  const { submit, isSubmitting, errorMessage } = submission;
  return (
    <>
      {errorMessage !== null && <Notice tone="danger" message={errorMessage} />}
      <Button
        variant="danger"
        label={t("profile.deletion.submit")}
        loading={isSubmitting}
        onPress={submit}
      />
    </>
  );
}
