export const MAX_SCALE = 5;
export const DOUBLE_TAP_SCALE = 2.5;
/** A swipe is judged by where it would be after this long at its release velocity. */
const PROJECTION_SECONDS = 0.2;
const PAGE_CHANGE_FRACTION = 0.3;

export interface Size {
  width: number;
  height: number;
}

/** Coordinates are relative to the centre of the viewport. */
interface Point {
  x: number;
  y: number;
}

export interface Zoom extends Point {
  scale: number;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

function clampValue(value: number, min: number, max: number): number {
  "worklet";
  return Math.min(Math.max(value, min), max);
}

export function calculateFittedSize(photo: Size, viewport: Size): Size {
  const ratio = Math.min(viewport.width / photo.width, viewport.height / photo.height);
  return { width: photo.width * ratio, height: photo.height * ratio };
}

/** Keeps the photo's edges from moving inside the viewport. */
export function clampZoom({ scale, x, y }: Zoom, fitted: Size, viewport: Size): Zoom {
  "worklet";
  const maxX = Math.max(fitted.width * scale - viewport.width, 0) / 2;
  const maxY = Math.max(fitted.height * scale - viewport.height, 0) / 2;
  return { scale, x: clampValue(x, -maxX, maxX), y: clampValue(y, -maxY, maxY) };
}

/** Changes the scale while the part of the photo under `focus` stays there. */
export function scaleAroundPoint(zoom: Zoom, requestedScale: number, focus: Point): Zoom {
  "worklet";
  const scale = clampValue(requestedScale, 1, MAX_SCALE);
  const ratio = scale / zoom.scale;
  return {
    scale,
    x: focus.x - (focus.x - zoom.x) * ratio,
    y: focus.y - (focus.y - zoom.y) * ratio,
  };
}

export function calculateIndexAfterSwipe(
  index: number,
  photoCount: number,
  swipe: { translationX: number; velocityX: number },
  pageWidth: number,
): number {
  "worklet";
  const distance = swipe.translationX + swipe.velocityX * PROJECTION_SECONDS;
  const step = Math.abs(distance) > pageWidth * PAGE_CHANGE_FRACTION ? -Math.sign(distance) : 0;
  return clampValue(index + step, 0, photoCount - 1);
}
