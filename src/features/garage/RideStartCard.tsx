import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useAccountId } from "@/api/ApiContext";
import { Button, type ButtonProps } from "@/components/Button";
import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { QueryFallback } from "@/components/QueryFallback";
import { SkeletonList } from "@/components/SkeletonList";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { VehicleIllustration } from "@/components/VehicleIllustration";
import { sizes, spacing } from "@/theme/tokens";

import { AddVehicleSheet } from "./AddVehicleSheet";
import { formatMileage } from "./formatVehicle";
import { useOwnedVehicles, useVehiclesQuery, type Vehicle } from "./queries";
import { useSelectedVehicle } from "./useSelectedVehicle";
import { VehicleImage } from "./VehicleImage";
import { VehiclePickerSheet } from "./VehiclePickerSheet";

interface RideStartCardProps {
  renderStartButton: (vehicle: Vehicle) => ReactNode;
  /** Inline text that follows the mileage, including its separator: " · chain due in 120 km". */
  renderReminder?: (vehicle: Vehicle) => ReactNode;
}

/** Home's main card: the vehicle of the next ride, or the step that leads to one. */
export function RideStartCard({
  renderStartButton,
  renderReminder,
}: RideStartCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isGuest = useAccountId() === null;
  const query = useVehiclesQuery();
  const ownedVehicleCount = useOwnedVehicles().length;
  const { vehicle, selectVehicle } = useSelectedVehicle();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [isAdding, setIsAdding] = useState(false);

  if (isGuest) {
    return (
      <PromptCard
        title={t("garage.start.guestTitle")}
        message={t("garage.start.guestMessage")}
        action={{ label: t("garage.start.signIn"), onPress: () => navigation.navigate("SignIn") }}
      />
    );
  }
  if (query.data && ownedVehicleCount === 0) {
    return (
      <>
        <PromptCard
          title={t("garage.start.emptyTitle")}
          message={t("garage.start.emptyMessage")}
          action={{
            label: t("garage.add.owned"),
            icon: "plus",
            onPress: () => setIsAdding(true),
          }}
        />
        <AddVehicleSheet kind="owned" isOpen={isAdding} onClose={() => setIsAdding(false)} />
      </>
    );
  }
  if (!vehicle) {
    return (
      <QueryFallback
        query={query}
        skeleton={<SkeletonList shape="card" count={1} />}
        errorTitle={t("garage.loadFailed")}
      />
    );
  }
  return (
    <Card glow padded={false}>
      <VehicleImage vehicle={vehicle} variant="cover" style={styles.image} />
      <View style={styles.body}>
        <View>
          <Touchable
            aria-label={t("garage.picker.open", { name: vehicle.name })}
            onPress={() => setIsPickerOpen(true)}
            style={styles.picker}
          >
            <Text variant="heading" numberOfLines={2} style={styles.name}>
              {vehicle.name}
            </Text>
            <Icon name="chevron-down" />
          </Touchable>
          {/* Outside the button, whose label would hide it from screen readers. */}
          <Text variant="caption">
            {formatMileage(vehicle, t)}
            {renderReminder?.(vehicle)}
          </Text>
        </View>
        {renderStartButton(vehicle)}
      </View>
      <VehiclePickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        vehicleId={vehicle.id}
        onChange={selectVehicle}
      />
    </Card>
  );
}

interface PromptCardProps {
  title: string;
  message: string;
  action: ButtonProps;
}

function PromptCard({ title, message, action }: PromptCardProps): ReactElement {
  return (
    <Card glow padded={false}>
      <VehicleIllustration category="naked" seed="Hairpin" backdrop style={styles.image} />
      <View style={styles.body}>
        <View>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          <Text variant="caption">{message}</Text>
        </View>
        <Button variant="filled" size="large" {...action} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  image: { aspectRatio: 2.25 },
  body: { padding: spacing.md, gap: spacing.md },
  picker: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    // Enlarges the touch target without moving the text.
    paddingVertical: spacing.md,
    marginVertical: -spacing.md,
  },
  name: { flexShrink: 1 },
});
