import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";

import { useAccountId } from "@/api/ApiContext";
import type { SqlExecutor } from "@/services/database";
import { useServices } from "@/services/ServicesContext";
import { deleteValue, DEVICE_OWNER_ID, readValue, writeValue } from "@/storage/keyValues";

const STORAGE_KEY = "widgetVehicleId";

/** The id that the account chose for the widget on this phone, or null. */
export function useChosenVehicleQuery(): UseQueryResult<string | null> {
  const { database } = useServices();
  const ownerId = useAccountId() ?? DEVICE_OWNER_ID;
  return useQuery({
    queryKey: [STORAGE_KEY, ownerId],
    queryFn: () => readValue<string>(database, ownerId, STORAGE_KEY),
    networkMode: "always",
    staleTime: Infinity,
    meta: { persistence: "never" },
  });
}

export function useChooseVehicleMutation(): UseMutationResult<void, Error, string> {
  const { database } = useServices();
  const queryClient = useQueryClient();
  const ownerId = useAccountId() ?? DEVICE_OWNER_ID;
  return useMutation({
    mutationFn: (vehicleId) => writeValue(database, ownerId, STORAGE_KEY, vehicleId),
    onSuccess: (_, vehicleId) => queryClient.setQueryData([STORAGE_KEY, ownerId], vehicleId),
  });
}

export function deleteChosenVehicle(database: SqlExecutor, accountId: string): Promise<void> {
  return deleteValue(database, accountId, STORAGE_KEY);
}
