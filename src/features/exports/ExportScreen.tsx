import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useIsOnline } from "@/api/connectivity";
import { LIMITS } from "@/api/generated/limits";
import { useErrorMessage } from "@/api/useErrorMessage";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Divider } from "@/components/Divider";
import { ListRow } from "@/components/ListRow";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { Text } from "@/components/Text";
import { usePendingUploadCount } from "@/features/uploads/UploadQueueContext";

import { useExportMutation } from "./useExportMutation";

const CONTENTS = [
  { name: "rides", icon: "map-marker-path" },
  { name: "photos", icon: "image-multiple-outline" },
  { name: "records", icon: "code-json" },
] as const;

export function ExportScreen(): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const pendingCount = usePendingUploadCount();
  const mutation = useExportMutation();

  function renderStatus(): ReactElement | null {
    if (!isOnline) return <Notice plain icon="cloud-off-outline" message={t("exports.offline")} />;
    if (mutation.isError) return <Notice tone="danger" message={getErrorMessage(mutation.error)} />;
    return mutation.isSuccess ? <Notice tone="success" message={t("exports.opened")} /> : null;
  }

  const footer = (
    <>
      {renderStatus()}
      <Button
        variant="filled"
        icon="tray-arrow-down"
        label={t("exports.download")}
        disabled={!isOnline}
        loading={mutation.isPending}
        onPress={() => mutation.mutate()}
      />
    </>
  );

  return (
    <Screen title={t("exports.title")} footer={footer}>
      {pendingCount > 0 && (
        <Notice
          tone="warning"
          icon="cloud-upload-outline"
          message={t("exports.pending", { count: pendingCount })}
        />
      )}
      <Text>{t("exports.introduction")}</Text>
      <Card>
        {CONTENTS.map(({ name, icon }, index) => (
          <Fragment key={name}>
            {index > 0 && <Divider />}
            <ListRow
              icon={icon}
              title={t(`exports.${name}.title`)}
              subtitle={t(`exports.${name}.description`)}
            />
          </Fragment>
        ))}
      </Card>
      <Notice plain icon="shield-alert-outline" message={t("exports.privacy")} />
      <Notice
        plain
        icon="timer-outline"
        message={t("exports.link", { minutes: LIMITS.EXPORT_LINK_LIFETIME_SECONDS / 60 })}
      />
    </Screen>
  );
}
