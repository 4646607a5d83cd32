import { act, fireEvent, render, screen } from "@testing-library/react-native";
import type { ReactElement } from "react";
import { Circle } from "react-native-svg";

import type { MapView, MapViewProps } from "@/services/map";
import type { Services } from "@/services/Services";
import { ServicesContext } from "@/services/ServicesContext";

import { RouteMap } from "./RouteMap";
import { SCALE_BAR_TOP } from "./ScaleBar";

const START = { latitude: 37.5, longitude: 127 };
const END = { latitude: 37.6, longitude: 127.1 };
const MAP_SIZE = { width: 390, height: 240 };

function renderMap(element: ReactElement, MapView: MapView | null = null) {
  render(<ServicesContext value={{ MapView } as Services}>{element}</ServicesContext>);
  fireEvent(screen.getByTestId("map"), "layout", { nativeEvent: { layout: MAP_SIZE } });
}

function renderFollowingMap() {
  const MapView = jest.fn((_props: MapViewProps) => null);
  renderMap(<RouteMap testID="map" mode="follow" route={[[START, END]]} />, MapView);
  return () => MapView.mock.lastCall![0];
}

it("draws the route and a scale bar without a map service", () => {
  renderMap(<RouteMap testID="map" route={[[START, END]]} />);

  expect(screen.getByTestId("route-marker-end")).toBeOnTheScreen();
  expect(screen.getByText("5 km", { includeHiddenElements: true })).toBeOnTheScreen();
});

it("keeps the markers above the scale bar", () => {
  renderMap(<RouteMap testID="map" route={[[START, END]]} />);

  const bottoms = screen.UNSAFE_getAllByType(Circle).map(({ props }) => props.cy + props.r);

  expect(Math.max(...bottoms)).toBeLessThanOrEqual(MAP_SIZE.height - SCALE_BAR_TOP);
});

it("marks a route of one point", () => {
  renderMap(<RouteMap testID="map" route={[[START]]} />);

  expect(screen.getByTestId("route-marker-start")).toBeOnTheScreen();
});

it("says so when the route has no points", () => {
  renderMap(<RouteMap testID="map" route={[[]]} />);

  expect(screen.getByText("No route to show")).toBeOnTheScreen();
});

it("centers a following map on the last point", () => {
  expect(renderFollowingMap()().camera.center).toEqual(END);
});

it("stops following after a pan, until the rider recenters", () => {
  const getMapProps = renderFollowingMap();

  act(() => getMapProps().onPan());
  expect(getMapProps().isPanned).toBe(true);
  fireEvent.press(screen.getByRole("button", { name: "Centre on my position" }));

  expect(getMapProps().isPanned).toBe(false);
});

it("draws a dotted route beneath the solid one", () => {
  renderMap(<RouteMap testID="map" route={[[START]]} dottedRoute={[[START, END]]} />);

  expect(screen.getByTestId("route-dotted")).toBeOnTheScreen();
});
