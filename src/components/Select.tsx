import { useState, type ReactElement } from "react";

import { OptionSheet, type Option } from "./OptionSheet";
import { PickerButton, type PickerButtonProps } from "./PickerButton";

export interface SelectProps<Value> extends Omit<PickerButtonProps, "valueLabel" | "onPress"> {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

export function Select<Value extends string | number | null>({
  options,
  value,
  onChange,
  ...buttonProps
}: SelectProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerButton
        {...buttonProps}
        valueLabel={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={buttonProps.label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
