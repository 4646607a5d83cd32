import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { createStore, useStore, type StoreApi } from "zustand";

import { useIsOnline } from "@/api/connectivity";
import { useErrorMessage } from "@/api/useErrorMessage";
import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { showToast } from "@/components/showToast";
import { calculateFigures } from "@/features/recording/rules/statistics";
import { useDiscardPrompt } from "@/hooks/useDiscardPrompt";
import { useThrottledValue } from "@/hooks/useThrottledValue";
import { spacing } from "@/theme/tokens";

import type { RideDetail } from "../types";
import { useRideTitle } from "../useRideTitle";
import { CropFigures } from "./CropFigures";
import { CropMap } from "./CropMap";
import { CropRangeCard } from "./CropRangeCard";
import { calculateRangeFigures, type IndexedTrack, type PointRange } from "./indexedTrack";
import { useCropMutation } from "./queries";

/** Redrawing the route costs more than the rest of a drag's frame. */
const MAP_UPDATE_INTERVAL_MS = 100;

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
  const mutation = useCropMutation(ride.id);

  const wholeRange = { first: 0, last: track.points.length - 1 };
  const savedRange = ride.crop
    ? { first: ride.crop.fromSeq, last: ride.crop.stopSeq - 1 }
    : wholeRange;
  // A store, so that a drag renders only CropControls.
  const [rangeStore] = useState(() => createStore<PointRange>(() => savedRange));
  const isChanged = useStore(rangeStore, (range) => !isSameRange(range, savedRange));
  const { allowLeave } = useDiscardPrompt(isChanged);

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
          onPress={() => saveRange(rangeStore.getState())}
        />
      )}
    </>
  );

  return (
    <Screen title={t("rides.crop.title")} subtitle={getTitle(ride)} padded={false} footer={footer}>
      <CropControls track={track} rangeStore={rangeStore} />
      <View style={styles.notices}>
        <Notice plain icon="gesture-swipe-horizontal" message={t("rides.crop.instruction")} />
        <Notice plain icon="restore" message={t("rides.crop.effects")} />
      </View>
    </Screen>
  );
}

interface ControlsProps {
  track: IndexedTrack;
  rangeStore: StoreApi<PointRange>;
}

function CropControls({ track, rangeStore }: ControlsProps): ReactElement {
  const range = useStore(rangeStore);
  const mapRange = useThrottledValue(range, MAP_UPDATE_INTERVAL_MS);

  return (
    <>
      <CropMap points={track.points} range={mapRange} />
      <View style={styles.controls}>
        <CropFigures figures={calculateRangeFigures(track, range)} />
        <CropRangeCard track={track} range={range} onChange={rangeStore.setState} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  notices: { gap: spacing.md, padding: spacing.lg, paddingTop: 0 },
});
