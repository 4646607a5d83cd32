import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/Notice";
import { formatDistanceKm, formatNumber } from "@/utils/formatNumber";

import type { Ride } from "../types";
import { DecisionCard } from "./DecisionCard";
import type { MileageOffer } from "./useMileageOffer";

interface Props {
  ride: Ride;
  offer: MileageOffer | null;
}

export function MileageCard({ ride, offer }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (ride.mileageStatus === "added") {
    return <Notice plain tone="success" message={t("rides.mileage.added")} />;
  }
  if (ride.isMileagePending) {
    return <Notice plain icon="clock-outline" message={t("rides.mileage.pending")} />;
  }
  if (!offer || offer.isDeclined) return null;

  const { name, mileageKm } = offer.vehicle;
  return (
    <DecisionCard
      tone="accent"
      icon="counter"
      title={t("rides.mileage.question", { distance: formatDistanceKm(ride.distanceM) })}
      message={t("rides.mileage.current", { vehicle: name, mileage: formatNumber(mileageKm) })}
      decline={{ label: t("rides.mileage.decline"), onPress: offer.decline }}
      accept={{ label: t("rides.mileage.confirm"), onPress: offer.accept }}
    />
  );
}
