import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/Notice";
import { useFormat } from "@/hooks/useFormat";
import { useServices } from "@/services/ServicesContext";

import { useRecorder, useRecorderState } from "../RecorderContext";
import { useAccessProblem } from "../useLocationAccess";

export function RideNotices(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { location, reportError } = useServices();
  const recorder = useRecorder();
  const problem = useAccessProblem();
  const gapMs = useRecorderState((state) => state.gapMs);
  const hasWriteError = useRecorderState((state) => state.hasWriteError);

  return (
    <>
      {hasWriteError && (
        <Notice
          tone="danger"
          title={t("recording.writeError.title")}
          message={t("recording.writeError.message")}
        />
      )}
      {problem && (
        <Notice
          tone="warning"
          icon="map-marker-off-outline"
          title={t(`recording.access.${problem}.title`)}
          message={t("recording.access.duringRide")}
          action={{
            label: t("recording.access.openSettings"),
            onPress: () => void location.openSettings(problem).catch(reportError),
          }}
        />
      )}
      {gapMs !== null && (
        <Notice
          tone="warning"
          title={t("recording.gap.title", { duration: format.duration(gapMs / 1000) })}
          message={t("recording.gap.message")}
          action={{
            label: t("recording.gap.dismiss"),
            onPress: () => void recorder.dismissGap().catch(reportError),
          }}
        />
      )}
    </>
  );
}
