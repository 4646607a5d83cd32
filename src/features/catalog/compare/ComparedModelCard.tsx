import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { colors, radii, sizes, spacing } from "@/theme/tokens";

import { formatBrand } from "../formatBrand";
import { ModelImage } from "../ModelImage";
import type { CatalogModel } from "../queries";
import { useOpenModel } from "../useOpenModel";
import { useCompareToggle } from "./CompareContext";

// The cards stay above the table, so larger text would leave the table no room.
const MAX_FONT_SCALE = 1.3;
const REMOVE_BADGE_SIZE = 22;

interface ComparedModelCardProps {
  model: CatalogModel;
  isNarrow: boolean;
}

export function ComparedModelCard({ model, isNarrow }: ComparedModelCardProps): ReactElement {
  const { t, i18n } = useTranslation();
  const openModel = useOpenModel();
  const { toggleModel } = useCompareToggle(model);
  const brand = formatBrand(model.brand, model.brandKo, i18n.language);
  const textProps = { align: "center", maxFontSizeMultiplier: MAX_FONT_SCALE } as const;

  return (
    <View style={styles.column}>
      <Card
        padded={false}
        accessibilityLabel={`${brand} ${model.name} ${model.year}`}
        onPress={() => openModel(model)}
        style={styles.card}
      >
        <ModelImage model={model} style={[styles.image, isNarrow && styles.narrowImage]} />
        <View>
          <Text
            {...textProps}
            variant={isNarrow ? "small" : "label"}
            color="text"
            numberOfLines={3}
            style={[styles.name, isNarrow && styles.narrowName]}
          >
            {model.name}
          </Text>
          <Text {...textProps} variant="small" numberOfLines={1}>
            {brand}
          </Text>
          <Text {...textProps} variant="small">
            {model.year}
          </Text>
        </View>
      </Card>
      <Touchable
        aria-label={t("catalog.compare.removeModel", { name: model.name })}
        onPress={toggleModel}
        style={styles.removeButton}
      >
        <View style={styles.removeBadge}>
          <Icon name="close" size={14} color="text" />
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, minWidth: 0 },
  card: { flexGrow: 1, paddingVertical: spacing.xs, gap: spacing.xs },
  image: { height: 68, marginHorizontal: spacing.xs, borderRadius: radii.control },
  narrowImage: { height: 48 },
  name: { fontWeight: "500", paddingHorizontal: spacing.xs },
  narrowName: { letterSpacing: -0.4, paddingHorizontal: 0 },
  removeButton: {
    position: "absolute",
    top: -spacing.xs,
    right: -spacing.xs,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "flex-end",
  },
  removeBadge: {
    width: REMOVE_BADGE_SIZE,
    height: REMOVE_BADGE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: REMOVE_BADGE_SIZE / 2,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.background,
  },
});
