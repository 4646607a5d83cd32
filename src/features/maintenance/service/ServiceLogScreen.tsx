import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import type { Vehicle } from "@/features/garage/queries";

import { LogScreen } from "../LogScreen";
import { useServiceLogQuery } from "../queries";
import { RemindersSection } from "../reminders/RemindersSection";
import { ServiceRecordRow } from "./ServiceRecordRow";

export function ServiceLogScreen({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const navigation = useNavigation();
  const query = useServiceLogQuery(vehicle.id);
  return (
    <LogScreen
      log="service"
      vehicleName={vehicle.name}
      query={query}
      summary={<RemindersSection vehicle={vehicle} />}
      renderEntry={(entry) => <ServiceRecordRow record={entry} />}
      onOpenForm={(entry) =>
        navigation.navigate("ServiceEntryForm", { vehicleId: vehicle.id, entry })
      }
    />
  );
}
