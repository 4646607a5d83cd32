import { useMutation, useQuery } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ListRow";
import { OptionSheet, type Option } from "@/components/OptionSheet";
import { showToast } from "@/components/showToast";
import { useRecorder } from "@/features/recording/RecorderContext";
import { useServices } from "@/services/ServicesContext";

import { readLanguageSetting, saveLanguageSetting, type LanguageSetting } from "./language";

export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const { database, reportError } = useServices();
  const recorder = useRecorder();
  const [isOpen, setIsOpen] = useState(false);
  const { data: setting, refetch } = useQuery({
    queryKey: ["languageSetting"],
    queryFn: () => readLanguageSetting(database),
    networkMode: "always",
    meta: { persistence: "never" },
  });
  const { mutate: changeSetting } = useMutation({
    mutationFn: (value: LanguageSetting) => saveLanguageSetting(database, value),
    async onSuccess() {
      await refetch();
      // Rewords the notification of a ride that is recording.
      await recorder.restoreUpdates().catch(reportError);
    },
    onError: () => showToast(t("profile.language.saveFailed"), "error"),
  });

  // Each language is named in itself, so that a rider who cannot read the current one finds theirs.
  const options: Option<LanguageSetting>[] = [
    { value: "system", label: t("profile.language.system") },
    { value: "ko", label: "한국어" },
    { value: "en", label: "English" },
  ];

  return (
    <>
      <ListRow
        icon="translate"
        title={t("profile.language.title")}
        value={options.find(({ value }) => value === setting)?.label}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t("profile.language.title")}
        options={options}
        value={setting}
        onChange={changeSetting}
      />
    </>
  );
}
