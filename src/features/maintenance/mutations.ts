import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useState } from "react";

import { useApi } from "@/api/ApiContext";
import { readData, type Schemas } from "@/api/client";
import { cacheVehicle } from "@/features/garage/mutations";
import type { Vehicle } from "@/features/garage/queries";

import { maintenanceKeys } from "./queries";

const RECORD_PATHS = {
  service: "/vehicles/{id}/service-entries/{recordId}",
  fuel: "/vehicles/{id}/fuel-entries/{recordId}",
  reminder: "/vehicles/{id}/reminders/{recordId}",
} as const;

export interface RecordRequests {
  service: Schemas["ServiceEntryRequest"];
  fuel: Schemas["FuelEntryRequest"];
  reminder: Schemas["ReminderRequest"];
}

type RecordType = keyof RecordRequests;

interface RecordMutations<Request> {
  saveRecord: (request: Request) => Promise<unknown>;
  deleteRecord: () => Promise<unknown>;
}

/** Without `existingId`, every save uses one new id, so that a retry creates no duplicate. */
export function useRecordMutations<Type extends RecordType>(
  type: Type,
  vehicleId: string,
  existingId?: string,
): RecordMutations<RecordRequests[Type]> {
  const api = useApi();
  const queryClient = useQueryClient();
  const [recordId] = useState(() => existingId ?? randomUUID());
  const path = RECORD_PATHS[type as RecordType];
  const params = { path: { id: vehicleId, recordId } };
  // Also after a failure, because a request whose response was lost may have been applied.
  const onSettled = (): void =>
    void queryClient.invalidateQueries({ queryKey: maintenanceKeys.all });

  const saveMutation = useMutation({
    mutationFn: (body: RecordRequests[RecordType]) => readData(api.PUT(path, { params, body })),
    onSettled,
  });
  const deleteMutation = useMutation({
    mutationFn: () => readData(api.DELETE(path, { params })),
    onSettled,
  });
  return { saveRecord: saveMutation.mutateAsync, deleteRecord: deleteMutation.mutateAsync };
}

export function useOdometerReadingMutation(
  id: string,
): UseMutationResult<Vehicle, Error, Schemas["OdometerReadingRequest"]> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) =>
      readData(api.POST("/vehicles/{id}/odometer-readings", { params: { path: { id } }, body })),
    onSuccess: (vehicle) => cacheVehicle(queryClient, vehicle),
  });
}
