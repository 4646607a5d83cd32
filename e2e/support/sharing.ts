import { randomUUID } from "node:crypto";

import { readData } from "@/api/client";

import { uploadDemoPhoto } from "./photos";
import type { Rider } from "./riders";
import { uploadRide, type RideOptions } from "./rides";
import { createVehicle } from "./vehicles";

interface RideWithPhotos {
  rideId: string;
  photoIds: string[];
}

/** Uploads a ride with demo photos, named as for `uploadDemoPhoto`. */
export async function uploadRideWithPhotos(
  rider: Rider,
  options: Partial<RideOptions>,
  photoNames: string[] = [],
): Promise<RideWithPhotos> {
  const vehicle = options.vehicle ?? (await createVehicle(rider));
  const rideId = await uploadRide(rider, { startedAt: new Date(), ...options, vehicle });
  const photoIds = [];
  for (const name of photoNames) {
    const path = { id: rideId, photoId: (await uploadDemoPhoto(rider, name)).id };
    await readData(rider.api.PUT("/rides/{id}/photos/{photoId}", { params: { path } }));
    photoIds.push(path.photoId);
  }
  return { rideId, photoIds };
}

/** Returns the new post's id. */
export async function shareRide(
  { api }: Rider,
  ride: RideWithPhotos,
  post: { title: string; body: string; showRoute: boolean },
): Promise<string> {
  const id = randomUUID();
  await readData(api.POST("/posts", { body: { id, category: "ride", ...ride, ...post } }));
  return id;
}

export async function fetchSharedPostId({ api }: Rider, rideId: string): Promise<string> {
  const params = { path: { id: rideId } };
  const { postId } = await readData(api.GET("/rides/{id}/share", { params }));
  if (postId === null) throw new Error(`Ride ${rideId} has no post`);
  return postId;
}
