import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { PhotoImage } from "../PhotoImage";
import type { Photo } from "../types";
import {
  calculateFittedSize,
  calculateIndexAfterSwipe,
  clampZoom,
  DOUBLE_TAP_SCALE,
  NO_ZOOM,
  scaleAroundPoint,
  type Size,
  type Zoom,
} from "./zoomGeometry";

const PAGE_GAP = 16;
const TIMING = { duration: 220 };
const MAX_TAP_DISTANCE = 16;

interface PhotoPagerProps {
  photos: readonly Photo[];
  index: number;
  viewport: Size;
  onIndexChange: (index: number) => void;
}

/** A drag changes the photo, or moves it while it is zoomed by a pinch or a double tap. */
export function PhotoPager({
  photos,
  index,
  viewport,
  onIndexChange,
}: PhotoPagerProps): ReactElement {
  const pageWidth = viewport.width + PAGE_GAP;
  const photoCount = photos.length;
  const currentPhoto = photos[index];
  const fitted = calculateFittedSize(currentPhoto ?? viewport, viewport);
  const scrollX = useSharedValue(index * pageWidth);
  const zoom = useSharedValue(NO_ZOOM);

  useEffect(() => {
    scrollX.set(withTiming(index * pageWidth, TIMING));
    zoom.set(NO_ZOOM);
  }, [index, currentPhoto?.id, pageWidth, scrollX, zoom]);

  function calculateZoom(scale: number, x: number, y: number): Zoom {
    "worklet";
    const focus = { x: x - viewport.width / 2, y: y - viewport.height / 2 };
    return clampZoom(scaleAroundPoint(zoom.get(), scale, focus), fitted, viewport);
  }

  const pan = Gesture.Pan()
    .withTestId("photoPan")
    .averageTouches(true)
    .onChange(({ changeX, changeY, numberOfPointers }) => {
      const { scale, x, y } = zoom.get();
      if (scale > 1) {
        zoom.set(clampZoom({ scale, x: x + changeX, y: y + changeY }, fitted, viewport));
      } else if (numberOfPointers === 1) {
        scrollX.set(scrollX.get() - changeX);
      }
    })
    .onEnd(({ velocityX }) => {
      // Zero after a drag that only moved the zoomed photo.
      const translationX = index * pageWidth - scrollX.get();
      const isSwipe = zoom.get().scale === 1 && translationX !== 0;
      const nextIndex = isSwipe
        ? calculateIndexAfterSwipe(index, photoCount, { translationX, velocityX }, pageWidth)
        : index;
      scrollX.set(withTiming(nextIndex * pageWidth, TIMING));
      scheduleOnRN(onIndexChange, nextIndex);
    });
  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    zoom.set(calculateZoom(zoom.get().scale * scaleChange, focalX, focalY));
  });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onEnd(({ x, y }) => {
      const target = calculateZoom(zoom.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE, x, y);
      zoom.set(withTiming({ ...target }, TIMING));
    });

  const stripStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -scrollX.get() }] }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pan, pinch, doubleTap)}>
      <View collapsable={false} style={styles.viewport}>
        <Animated.View style={[StyleSheet.absoluteFill, stripStyle]}>
          {photos.map(
            (photo, pageIndex) =>
              Math.abs(pageIndex - index) <= 1 && (
                <View
                  key={photo.id}
                  aria-hidden={pageIndex !== index}
                  style={[styles.page, viewport, { left: pageIndex * pageWidth }]}
                >
                  <ZoomedPhoto
                    photo={photo}
                    index={pageIndex}
                    size={calculateFittedSize(photo, viewport)}
                    zoom={zoom}
                    isCurrent={pageIndex === index}
                  />
                </View>
              ),
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

interface ZoomedPhotoProps {
  photo: Photo;
  index: number;
  size: Size;
  zoom: SharedValue<Zoom>;
  isCurrent: boolean;
}

/** The thumbnail shows until the full size has loaded, and in its place while offline. */
function ZoomedPhoto({ photo, index, size, zoom, isCurrent }: ZoomedPhotoProps): ReactElement {
  const { t } = useTranslation();
  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = isCurrent ? zoom.get() : NO_ZOOM;
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <Animated.View style={[size, zoomStyle]}>
      <PhotoImage
        photo={photo}
        failureMessage={t("photos.viewer.loadFailed")}
        style={StyleSheet.absoluteFill}
      />
      <PhotoImage
        photo={photo}
        size="full"
        transparent
        label={t("photos.numbered", { number: index + 1 })}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  viewport: { ...StyleSheet.absoluteFill, overflow: "hidden" },
  page: { position: "absolute", top: 0, alignItems: "center", justifyContent: "center" },
});
