import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useErrorMessage } from "@/api/useErrorMessage";
import { Button } from "@/components/Button";
import { Icon } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { Notice } from "@/components/Notice";
import { Sheet } from "@/components/Sheet";
import { showToast } from "@/components/showToast";
import { Text } from "@/components/Text";
import { useIsOnline } from "@/api/connectivity";
import { spacing } from "@/theme/tokens";

import { useReportMutation, type Report, type ReportReason } from "./queries";

const REASONS: readonly ReportReason[] = [
  "spam",
  "abuse",
  "inappropriate",
  "dangerous",
  "privacy",
  "fraud",
  "other",
];

export type ReportTarget = Omit<Report, "reason">;

interface ReportSheetProps {
  target: ReportTarget;
  onClose: () => void;
}

/** Open for as long as it is mounted. */
export function ReportSheet({ target, onClose }: ReportSheetProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const [reason, setReason] = useState<ReportReason | null>(null);
  const { mutate, isPending, error } = useReportMutation();

  function handleSent(): void {
    showToast(t("moderation.report.sent"));
    onClose();
  }

  const footer = (
    <View style={styles.footer}>
      {error && <Notice tone="danger" message={getErrorMessage(error)} />}
      <Button
        variant="filled"
        label={t("moderation.report.submit")}
        loading={isPending}
        disabled={reason === null || !isOnline}
        onPress={() => reason && mutate({ ...target, reason }, { onSuccess: handleSent })}
      />
    </View>
  );

  return (
    <Sheet isOpen title={t("moderation.report.title")} footer={footer} onClose={onClose}>
      <Text variant="caption">{t("moderation.report.hint")}</Text>
      <View role="radiogroup">
        {REASONS.map((option) => (
          <ListRow
            key={option}
            role="radio"
            aria-checked={option === reason}
            title={t(`moderation.reasons.${option}`)}
            trailing={
              <Icon
                name={option === reason ? "radiobox-marked" : "radiobox-blank"}
                color={option === reason ? "accent" : "textSecondary"}
                size={22}
              />
            }
            onPress={() => setReason(option)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.md },
});
