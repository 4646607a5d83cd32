import type { Schemas } from "@/api/client";

export type ServerRide = Schemas["RideResponse"];
export type ServerRideDetail = Schemas["RideDetailResponse"];

export interface UploadStatus {
  /** True while the points exist only on this phone. The routes are then empty: see useRideOverview. */
  isLocal: boolean;
  uploadState: "uploaded" | "waiting" | "refused";
  isMileagePending: boolean;
}

/** A finished ride as the rider sees it: local or from the server, with the queued changes applied. */
export type Ride = ServerRide & UploadStatus;

/** `story` is undefined while only the list's copy of the ride is known. */
export type RideDetail = Ride & Partial<Omit<ServerRideDetail, keyof ServerRide>>;

/** What is drawn from a ride's points. */
export type RideOverview = Pick<ServerRideDetail, "route" | "speedProfileKmh" | "pauseCount">;
