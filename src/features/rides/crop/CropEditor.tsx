import { useNavigation } from "@react-navigation/native";
import { useDeferredValue, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { useIsOnline } from "@/api/connectivity";
import { useErrorMessage } from "@/api/useErrorMessage";
import { Button } from "@/components/Button";
import { Figure } from "@/components/Figure";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { showToast } from "@/components/showToast";
import { calculateFigures } from "@/features/recording/rules/statistics";
import { useDiscardPrompt } from "@/hooks/useDiscardPrompt";
import { spacing } from "@/theme/tokens";
import { formatStopwatch } from "@/utils/formatDuration";
import { formatDistanceKm, formatSpeedKmh } from "@/utils/formatNumber";

import type { RideDetail } from "../types";
import { useRideTitle } from "../useRideTitle";
import { CropMap } from "./CropMap";
import { CropRangeCard } from "./CropRangeCard";
import { calculateRangeFigures, type IndexedTrack, type PointRange } from "./indexedTrack";
import { useCropMutation } from "./queries";

/** At the default text size, the width that a long ride's three figures need in one row. */
const MIN_MEDIUM_FIGURES_WIDTH = 340;

interface Props {
  ride: RideDetail;
  track: IndexedTrack;
}

function isSameRange(left: PointRange, right: PointRange): boolean {
  return left.first === right.first && left.last === right.last;
}

export function CropEditor({ ride, track }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getTitle = useRideTitle();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const { width, fontScale } = useWindowDimensions();
  const figureSize = width / fontScale < MIN_MEDIUM_FIGURES_WIDTH ? "small" : "medium";
  const mutation = useCropMutation(ride.id);

  const wholeRange = { first: 0, last: track.points.length - 1 };
  const savedRange = ride.crop
    ? { first: ride.crop.fromSeq, last: ride.crop.stopSeq - 1 }
    : wholeRange;
  const [range, setRange] = useState(savedRange);
  const mapRange = useDeferredValue(range);
  const isChanged = !isSameRange(range, savedRange);
  const { allowLeave } = useDiscardPrompt(isChanged);
  const figures = calculateRangeFigures(track, range);

  function saveRange({ first, last }: PointRange): void {
    const isWhole = isSameRange({ first, last }, wholeRange);
    const seqs = { fromSeq: first, stopSeq: last + 1 };
    const points = track.points.slice(first, last + 1);
    mutation.mutate(isWhole ? null : { ...seqs, ...calculateFigures(points) }, {
      onSuccess() {
        showToast(t(isWhole ? "rides.crop.restored" : "rides.crop.saved"));
        allowLeave();
        navigation.goBack();
      },
    });
  }

  const footer = (
    <>
      {!isOnline && <Notice plain icon="cloud-off-outline" message={t("rides.crop.offlineSave")} />}
      {isOnline && mutation.isError && (
        <Notice tone="danger" message={getErrorMessage(mutation.error)} />
      )}
      {ride.crop && !isChanged ? (
        <Button
          icon="restore"
          label={t("rides.crop.restore")}
          disabled={!isOnline}
          loading={mutation.isPending}
          onPress={() => saveRange(wholeRange)}
        />
      ) : (
        <Button
          variant="filled"
          label={t("rides.crop.save")}
          disabled={!isChanged || !isOnline}
          loading={mutation.isPending}
          onPress={() => saveRange(range)}
        />
      )}
    </>
  );

  return (
    <Screen title={t("rides.crop.title")} subtitle={getTitle(ride)} padded={false} footer={footer}>
      <CropMap points={track.points} range={mapRange} />
      <View style={styles.content}>
        <View style={styles.figures}>
          <Figure
            size={figureSize}
            label={t("rides.crop.distance")}
            value={formatDistanceKm(figures.distanceM)}
            unit={t("common.units.km")}
            testID="crop-distance"
          />
          <Figure
            size={figureSize}
            label={t("rides.detail.movingTime")}
            value={formatStopwatch(figures.movingSeconds)}
          />
          <Figure
            size={figureSize}
            label={t("rides.detail.maxSpeed")}
            value={formatSpeedKmh(figures.maxSpeedKmh)}
            unit={t("common.units.kmh")}
          />
        </View>
        <CropRangeCard track={track} range={range} onChange={setRange} />
        <Notice plain icon="gesture-swipe-horizontal" message={t("rides.crop.instruction")} />
        <Notice plain icon="restore" message={t("rides.crop.effects")} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.md },
  // No wrapping, which would move the handles under the thumb when a figure gains a digit.
  figures: { flexDirection: "row", justifyContent: "space-between", gap: spacing.sm },
});
