import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "@/components/Screen";

import { NewPasswordForm } from "./NewPasswordForm";
import { ResetEmailForm } from "./ResetEmailForm";

export function PasswordResetScreen({ initialEmail }: { initialEmail: string }): ReactElement {
  const { t } = useTranslation();
  const [recipient, setRecipient] = useState<string | null>(null);

  return (
    <Screen title={t("auth.resetPassword")}>
      {recipient === null ? (
        <ResetEmailForm initialEmail={initialEmail} onCodeSent={setRecipient} />
      ) : (
        <NewPasswordForm email={recipient} />
      )}
    </Screen>
  );
}
