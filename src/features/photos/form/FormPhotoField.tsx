import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";

import { useFieldController, type FieldBinding } from "@/hooks/useFieldController";

import { PhotoField, type PhotoFieldProps } from "./PhotoField";

type FormPhotoFieldProps<Values extends FieldValues, Output> = FieldBinding<Values, Output> &
  Omit<PhotoFieldProps, "value" | "onChange" | "error">;

/** Binds a `Photo[]` value, which a schema declares as `z.array(z.custom<Photo>())`. */
export function FormPhotoField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormPhotoFieldProps<Values, Output>): ReactElement {
  const { field, error } = useFieldController({ control, name });
  return <PhotoField {...fieldProps} value={field.value} onChange={field.onChange} error={error} />;
}
