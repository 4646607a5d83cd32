import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useIsOnline } from "@/api/connectivity";
import { FormNumberInput } from "@/components/FormNumberInput";
import { Sheet } from "@/components/Sheet";
import { SubmitButton } from "@/components/SubmitButton";
import { useFormSubmit } from "@/hooks/useFormSubmit";
import { createFormResolver } from "@/utils/createFormResolver";

import { useUpdateVehicleMutation } from "../mutations";
import type { Vehicle } from "../queries";
import { mileageSchema } from "../form/vehicleSchema";

interface MileageSheetProps {
  vehicle: Vehicle;
  onClose: () => void;
}

/** Open for as long as it is mounted, so that each edit starts from the current mileage. */
export function MileageSheet({ vehicle, onClose }: MileageSheetProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const updateVehicle = useUpdateVehicleMutation(vehicle.id);
  const form = useForm({
    resolver: createFormResolver(mileageSchema),
    defaultValues: { mileageKm: String(vehicle.mileageKm) },
  });
  const { isDirty } = form.formState;
  const submission = useFormSubmit(form, async (fields) => {
    if (isDirty) await updateVehicle.mutateAsync(fields);
    onClose();
  });

  return (
    <Sheet isOpen onClose={onClose} title={t("garage.mileage.edit")} isDirty={isDirty}>
      <FormNumberInput
        control={form.control}
        name="mileageKm"
        label={t("garage.mileage.label")}
        hint={t("garage.mileage.hint")}
        unit={t("common.units.km")}
        selectTextOnFocus
        onSubmitEditing={submission.submit}
      />
      <SubmitButton label={t("common.save")} submission={submission} disabled={!isOnline} />
    </Sheet>
  );
}
