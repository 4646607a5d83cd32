import type { Schemas } from "@/api/client";
import { LIMITS } from "@/api/generated/limits";
import { buildOverview } from "@/features/rides/buildOverview";

import { TEST_USER } from "./accounts";
import { createApiError, type FakeApi, type FakeRequest } from "./FakeApi";
import { installFakeStatistics } from "./fakeStatistics";
import { buildVehicle, installFakeVehicles } from "./fakeVehicles";

type RideDetail = Schemas["RideDetailResponse"];

export const TEST_VEHICLE = buildVehicle();
export const SECOND_VEHICLE = buildVehicle({ brand: "Honda", model: "PCX" });

interface StoredRide {
  ownerId: string;
  revision: number;
  ride: RideDetail;
  points: Map<number, Schemas["TrackPointRequest"]>;
  /** The metres that this ride contributes to its vehicle's mileage. */
  mileageAddedM: number;
}

export function createServerRide(overrides: Partial<RideDetail> = {}): RideDetail {
  return {
    id: "00000000-0000-4000-8000-00000000a001",
    ownerId: TEST_USER.id,
    vehicleId: null,
    vehicleName: "Yamaha MT-07",
    state: "finished",
    title: null,
    story: null,
    startedAt: "2026-11-01T00:12:00.000Z",
    endedAt: "2026-11-01T03:40:00.000Z",
    distanceM: 142_600,
    movingSeconds: 10_080,
    maxSpeedKmh: 97,
    pointCount: 0,
    isUploadComplete: true,
    mileageStatus: "unavailable",
    thumbnailRoute: [],
    photoIds: [],
    crop: null,
    route: [],
    speedProfileKmh: [],
    pauseCount: 0,
    ...overrides,
  };
}

function findMissingRanges({ points }: StoredRide, pointCount: number): Schemas["SeqRange"][] {
  const ranges: Schemas["SeqRange"][] = [];
  for (let seq = 0; seq < pointCount; seq += 1) {
    if (points.has(seq)) continue;
    const last = ranges.at(-1);
    if (last && last.fromSeq + last.count === seq) last.count += 1;
    else ranges.push({ fromSeq: seq, count: 1 });
  }
  return ranges.slice(0, LIMITS.MAX_REPORTED_MISSING_RANGES);
}

function convertToSummary({ ride }: StoredRide): Schemas["RideResponse"] {
  const { crop, story, route, speedProfileKmh, pauseCount, ...summary } = ride;
  return summary;
}

/** Reads the account from a token of `createCredentials`. */
function readAccountId({ accessToken }: FakeRequest): string {
  if (!accessToken) throw createApiError(401, "unauthorized");
  return accessToken.replace("access-", "");
}

/** The protocol of docs/ride-upload.md, in memory. All accounts share `vehicles`. */
export class FakeRideServer {
  readonly rides = new Map<string, StoredRide>();
  readonly tombstones = new Set<string>();
  readonly vehicles: Map<string, Schemas["VehicleResponse"]>;

  constructor(
    api: FakeApi,
    private readonly authenticate = readAccountId,
  ) {
    this.vehicles = installFakeVehicles(api, [TEST_VEHICLE, SECOND_VEHICLE]);
    installFakeStatistics(api, () => [...this.rides.values()].map(convertToSummary));
    api.handle("get", "/rides", (request) => this.listRides(request));
    api.handle("get", "/rides/active", (request) => {
      const stored = this.findActiveRide(this.authenticate(request));
      return { ride: stored ? convertToSummary(stored) : null };
    });
    api.handle("get", "/rides/{id}", (request) => this.getRide(request).ride);
    api.handle("put", "/rides/{id}", (request) => convertToSummary(this.saveRide(request)));
    api.handle("patch", "/rides/{id}", (request) => this.updateRide(request));
    api.handle("post", "/rides/{id}/points", (request) => this.addPoints(request));
    api.handle("post", "/rides/{id}/finish", (request) => this.finishRide(request));
    api.handle("post", "/rides/{id}/mileage", (request) => this.confirmMileage(request));
    api.handle("post", "/rides/{id}/end", (request) => {
      const stored = this.getRide(request);
      stored.ride.state = "finished";
      stored.ride.endedAt ??= stored.ride.startedAt;
      return convertToSummary(stored);
    });
    api.handle("delete", "/rides/{id}", (request) => {
      const rideId = String(request.pathParameters.id);
      const ownerId = this.authenticate(request);
      if (this.rides.has(rideId)) this.getRide(request);
      this.deleteRide(ownerId, rideId);
    });
  }

  addRide(ownerId: string, ride: RideDetail): StoredRide {
    const stored = { ownerId, revision: -1, ride, points: new Map(), mileageAddedM: 0 };
    this.rides.set(ride.id, stored);
    return stored;
  }

  deleteRide(ownerId: string, rideId: string): void {
    this.rides.delete(rideId);
    this.tombstones.add(`${ownerId}/${rideId}`);
  }

  private findActiveRide(ownerId: string): StoredRide | undefined {
    return [...this.rides.values()].find(
      (stored) => stored.ownerId === ownerId && stored.ride.state !== "finished",
    );
  }

  private getRide(request: FakeRequest): StoredRide {
    const ownerId = this.authenticate(request);
    const rideId = String(request.pathParameters.id);
    if (request.method !== "get" && this.tombstones.has(`${ownerId}/${rideId}`)) {
      throw createApiError(410, "ride_deleted");
    }
    const stored = this.rides.get(rideId);
    if (stored?.ownerId !== ownerId) throw createApiError(404, "not_found");
    return stored;
  }

  private listRides(request: FakeRequest): {
    items: Schemas["RideResponse"][];
    nextCursor: string | null;
  } {
    const ownerId = this.authenticate(request);
    const vehicleId = request.query.get("vehicleId");
    const cursor = request.query.get("cursor");
    const rides = [...this.rides.values()]
      .filter((stored) => stored.ownerId === ownerId && stored.ride.state === "finished")
      .map(convertToSummary)
      .filter(
        (ride) =>
          (!vehicleId || ride.vehicleId === vehicleId) && (!cursor || ride.startedAt < cursor),
      )
      .sort((first, second) => second.startedAt.localeCompare(first.startedAt));
    const items = rides.slice(0, LIMITS.DEFAULT_PAGE_SIZE);
    return {
      items,
      nextCursor: rides.length > items.length ? (items.at(-1)?.startedAt ?? null) : null,
    };
  }

  private saveRide(request: FakeRequest<Schemas["SaveRideRequest"]>): StoredRide {
    const ownerId = this.authenticate(request);
    const id = String(request.pathParameters.id);
    const { revision = 0, vehicleId, vehicleName, startedAt, ...fields } = request.body;
    if (!this.rides.has(id) && !this.tombstones.has(`${ownerId}/${id}`)) {
      if (fields.state !== "finished" && this.findActiveRide(ownerId)) {
        throw createApiError(409, "active_ride_exists");
      }
      const vehicle = this.vehicles.get(vehicleId ?? "");
      const link = { vehicleId: vehicle?.id ?? null, vehicleName: vehicle?.name ?? vehicleName };
      const progress = { state: "recording", pointCount: null, isUploadComplete: false } as const;
      this.addRide(ownerId, createServerRide({ id, startedAt, ...link, ...progress }));
    }

    const stored = this.getRide(request);
    const isNewer = fields.state === "finished" || revision > stored.revision;
    if (stored.ride.state === "finished" || !isNewer) return stored;
    stored.revision = revision;
    Object.assign(stored.ride, fields);
    if (fields.state === "finished" && stored.ride.vehicleId)
      stored.ride.mileageStatus = "available";
    return stored;
  }

  private addPoints(request: FakeRequest<Schemas["AddPointsRequest"]>): void {
    const { ride, points } = this.getRide(request);
    if (request.body.points.length > LIMITS.MAX_POINTS_PER_BATCH) {
      throw createApiError(422, "validation_failed", { points: "too_long" });
    }
    for (const point of request.body.points) {
      if (!ride.isUploadComplete && !points.has(point.seq)) points.set(point.seq, point);
    }
  }

  private finishRide(
    request: FakeRequest<Schemas["FinishRideRequest"]>,
  ): Schemas["FinishRideResponse"] {
    const stored = this.getRide(request);
    const { ride } = stored;
    if (ride.isUploadComplete) return { ride, missingRanges: [] };

    const missingRanges = findMissingRanges(stored, request.body.pointCount);
    Object.assign(ride, request.body, { state: "finished" });
    if (missingRanges.length === 0) {
      const points = [...stored.points.values()]
        .sort((first, second) => first.seq - second.seq)
        .map((point) => ({
          accuracyM: null,
          speedMps: null,
          altitudeM: null,
          ...point,
          timeMs: Date.parse(point.t),
        }));
      const overview = buildOverview(points, ride.maxSpeedKmh);
      Object.assign(ride, overview, { thumbnailRoute: overview.route, isUploadComplete: true });
    }
    return { ride, missingRanges };
  }

  private updateRide(request: FakeRequest<Schemas["UpdateRideRequest"]>): RideDetail {
    const { ride } = this.getRide(request);
    const { vehicleId, ...text } = request.body;
    if (vehicleId) {
      const vehicle = this.vehicles.get(vehicleId);
      if (!vehicle) throw createApiError(422, "vehicle_not_found");
      Object.assign(ride, { vehicleId, vehicleName: vehicle.name });
    }
    return Object.assign(ride, text);
  }

  private confirmMileage(request: FakeRequest): RideDetail {
    const stored = this.getRide(request);
    if (stored.ride.state !== "finished") throw createApiError(409, "ride_not_finished");
    if (stored.ride.mileageStatus === "available") {
      stored.mileageAddedM += Math.round(stored.ride.distanceM);
      stored.ride.mileageStatus = "added";
    }
    return stored.ride;
  }
}
