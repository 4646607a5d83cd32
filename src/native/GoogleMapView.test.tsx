import { fireEvent, render, screen } from "@testing-library/react-native";

import type { MapViewProps } from "@/services/map";

import { GoogleMapView } from "./GoogleMapView";

const mockAnimateCamera = jest.fn();
const mockUnmountMarker = jest.fn();

jest.mock("react-native-maps", () => {
  const { useEffect, useImperativeHandle } = jest.requireActual("react");
  const { View } = jest.requireActual("react-native");
  function MockMapView({ ref, ...props }: { ref: unknown }) {
    useImperativeHandle(ref, () => ({ animateCamera: mockAnimateCamera }));
    return <View testID="map" {...props} />;
  }
  function MockMarker() {
    useEffect(() => mockUnmountMarker, []);
    return null;
  }
  return { __esModule: true, default: MockMapView, Marker: MockMarker, Polyline: View };
});

const CAMERA = { center: { latitude: 37.5, longitude: 127 }, zoom: 14 };
const MARKERS = [{ kind: "rider", coordinate: CAMERA.center }] as const;
const SEGMENT = [CAMERA.center, CAMERA.center];

function createMap(props: Partial<MapViewProps>) {
  return (
    <GoogleMapView
      segments={[]}
      strokes={[]}
      markers={[]}
      camera={CAMERA}
      insets={{ top: 0, bottom: 0 }}
      interactive
      isPanned={false}
      onPan={jest.fn()}
      {...props}
    />
  );
}

function renderReadyMap(props: Partial<MapViewProps> = {}) {
  jest.clearAllMocks();
  render(createMap(props));
  fireEvent(screen.getByTestId("map"), "mapReady");
}

it("moves to the camera once the map is ready", () => {
  renderReadyMap();

  expect(mockAnimateCamera.mock.calls).toEqual([[CAMERA, expect.anything()]]);
});

it("leaves a panned map where it is", () => {
  renderReadyMap({ isPanned: true });

  expect(mockAnimateCamera).not.toHaveBeenCalled();
});

it.each([
  [true, 1],
  [false, 0],
])("with isGesture %s, reports %d pans", (isGesture, panCount) => {
  const onPan = jest.fn();
  renderReadyMap({ onPan });

  fireEvent(screen.getByTestId("map"), "regionChangeStart", {}, { isGesture });

  expect(onPan).toHaveBeenCalledTimes(panCount);
});

it("remounts its markers when a segment is inserted before them", () => {
  renderReadyMap({ markers: MARKERS, segments: [SEGMENT] });

  screen.rerender(createMap({ markers: MARKERS, segments: [SEGMENT, SEGMENT] }));

  expect(mockUnmountMarker).toHaveBeenCalledTimes(1);
});

it("keeps its markers while a segment grows", () => {
  renderReadyMap({ markers: MARKERS, segments: [SEGMENT] });

  screen.rerender(createMap({ markers: MARKERS, segments: [[...SEGMENT, CAMERA.center]] }));

  expect(mockUnmountMarker).not.toHaveBeenCalled();
});
