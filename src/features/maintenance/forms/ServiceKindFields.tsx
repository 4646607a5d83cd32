import type { ReactElement } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Chip } from "@/components/Chip";
import { ChipRow } from "@/components/ChipRow";
import { FormChips } from "@/components/FormChips";
import { FormInput } from "@/components/FormInput";
import type { Vehicle } from "@/features/garage/queries";

import { listServiceTypes, SERVICE_ICONS, SERVICE_TYPES } from "../serviceKinds";
import type { ServiceKindValues } from "./schemas";

interface ServiceKindFieldsProps {
  vehicle: Vehicle;
  /** Offered as chips below a custom service's name. */
  customNames?: readonly string[];
}

export function ServiceKindFields({
  vehicle,
  customNames = [],
}: ServiceKindFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<ServiceKindValues>();
  const [serviceType, customName] = useWatch({ control, name: ["serviceType", "customName"] });
  const vehicleTypes = listServiceTypes(vehicle.category);
  // An entry can predate a change of the vehicle's category.
  const types = SERVICE_TYPES.filter((type) => vehicleTypes.includes(type) || type === serviceType);

  return (
    <>
      <FormChips
        control={control}
        name="serviceType"
        label={t("maintenance.fields.type")}
        options={types.map((value) => ({
          value,
          label: t(`maintenance.types.${value}`),
          icon: SERVICE_ICONS[value],
        }))}
      />
      {serviceType === "custom" && (
        <FormInput
          control={control}
          name="customName"
          label={t("maintenance.fields.customName")}
          placeholder={t("maintenance.fields.customNamePlaceholder")}
        />
      )}
      {serviceType === "custom" && customNames.length > 0 && (
        <ChipRow>
          {customNames.map((name) => (
            <Chip
              key={name}
              label={name}
              selected={name === customName}
              onPress={() =>
                setValue("customName", name, { shouldDirty: true, shouldValidate: true })
              }
            />
          ))}
        </ChipRow>
      )}
    </>
  );
}
