import type { Schemas } from "@/api/client";

export type LogType = "service" | "fuel";
export type ServiceType = Schemas["ServiceType"];
export type ServiceRecord = Schemas["ServiceRecord"];
export type ServiceEntry = Schemas["ServiceEntryResponse"];
export type FuelEntry = Schemas["FuelEntryResponse"];
export type Reminder = Schemas["ReminderResponse"];
export type RunningCosts = Schemas["RunningCostsResponse"];

/** What a service and its reminder have in common. */
export type ServiceKind = Pick<ServiceRecord, "serviceType" | "customName">;
/** A mileage on one of the rider's calendar dates. */
export type Reading = Pick<ServiceRecord, "occurredOn" | "mileageKm">;
