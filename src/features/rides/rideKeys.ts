export const rideKeys = {
  all: ["rides"] as const,
  lists: ["rides", "list"] as const,
  getList: (vehicleId?: string) => ["rides", "list", vehicleId ?? "all"] as const,
  getDetail: (rideId: string) => ["rides", "detail", rideId] as const,
  getLocalOverview: (rideId: string) => ["rides", "localOverview", rideId] as const,
  getTrack: (rideId: string) => ["rides", "track", rideId] as const,
  getMileageDeclined: (rideId: string) => ["rides", "mileageDeclined", rideId] as const,
  remoteActive: ["rides", "remoteActive"] as const,
};
