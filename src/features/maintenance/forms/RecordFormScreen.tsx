import type { ReactElement, ReactNode } from "react";
import { FormProvider, useFormState, type FieldValues, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useIsOnline } from "@/api/connectivity";
import { IconButton } from "@/components/IconButton";
import { Screen } from "@/components/Screen";
import { showToast } from "@/components/showToast";
import { SubmitButton } from "@/components/SubmitButton";
import { useConfirmedAction } from "@/hooks/useConfirmedAction";
import { useDiscardPrompt } from "@/hooks/useDiscardPrompt";
import { useFormSubmit } from "@/hooks/useFormSubmit";
import { useGoBackIfFocused } from "@/hooks/useGoBackIfFocused";

interface Deletion {
  /** The button's name. `title` and `message` are the question's. */
  label: string;
  title: string;
  message: string;
  deleteRecord: () => Promise<unknown>;
}

interface RecordFormScreenProps<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  title: string;
  subtitle: string;
  onSave: (values: Output) => Promise<unknown>;
  /** Runs after a save, before the screen closes. */
  onSaved?: (values: Output) => Promise<void>;
  deletion?: Deletion;
  children: ReactNode;
}

/** The frame of the service, fuel and reminder forms. It closes after a save or a deletion. */
export function RecordFormScreen<Values extends FieldValues, Output>({
  form,
  title,
  subtitle,
  onSave,
  onSaved,
  deletion,
  children,
}: RecordFormScreenProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const goBackIfFocused = useGoBackIfFocused();
  const isOnline = useIsOnline();
  const runConfirmedAction = useConfirmedAction();
  const { allowLeave } = useDiscardPrompt(useFormState({ control: form.control }).isDirty);

  function closeScreen(): void {
    allowLeave();
    goBackIfFocused();
  }

  const submission = useFormSubmit(form, async (values) => {
    await onSave(values);
    showToast(t("maintenance.entry.saved"));
    await onSaved?.(values);
    closeScreen();
  });

  function confirmAndDelete({ title, message, deleteRecord }: Deletion): void {
    runConfirmedAction({
      title,
      message,
      confirmLabel: t("common.delete"),
      destructive: true,
      run: deleteRecord,
      successMessage: t("maintenance.entry.deleted"),
      onSuccess: closeScreen,
    });
  }

  return (
    <Screen
      title={title}
      subtitle={subtitle}
      backIcon="close"
      actions={
        deletion && (
          <IconButton
            icon="trash-can-outline"
            label={deletion.label}
            disabled={!isOnline}
            onPress={() => confirmAndDelete(deletion)}
          />
        )
      }
      footer={
        <SubmitButton label={t("common.save")} submission={submission} disabled={!isOnline} />
      }
    >
      <FormProvider {...form}>{children}</FormProvider>
    </Screen>
  );
}
