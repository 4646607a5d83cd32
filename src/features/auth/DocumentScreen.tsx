import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { Text } from "@/components/Text";
import { useFormat } from "@/hooks/useFormat";
import { spacing } from "@/theme/tokens";

import { useDocumentQuery, type DocumentName } from "./queries";

interface DocumentScreenProps {
  name: DocumentName;
  title: string;
  errorTitle: string;
}

export function DocumentScreen({ name, title, errorTitle }: DocumentScreenProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const documentQuery = useDocumentQuery(name);

  return (
    <Screen title={title}>
      <QueryView query={documentQuery} errorTitle={errorTitle}>
        {({ title: fullTitle, version, sections }) => (
          <>
            <View style={styles.section}>
              <Text variant="title" role="heading">
                {fullTitle}
              </Text>
              <Text variant="caption">
                {t("auth.termsEffectiveDate", { date: format.dateAs(version, "full") })}
              </Text>
            </View>
            {sections.map(({ heading, body }, index) => (
              <View key={heading} style={styles.section}>
                <Text variant="bodyStrong" role="heading">
                  {index + 1}. {heading}
                </Text>
                <Text color="textSecondary" selectable>
                  {body}
                </Text>
              </View>
            ))}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs, paddingVertical: spacing.xs },
});
