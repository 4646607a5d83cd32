import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "./Icon";
import { ListRow } from "./ListRow";
import { Sheet } from "./Sheet";

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  leading?: ReactNode;
}

interface OptionSheetProps<Value> {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** Shown below the options. */
  children?: ReactNode;
}

/** A single choice, which closes the sheet. */
export function OptionSheet<Value extends string | number | null>({
  options,
  value,
  onChange,
  children,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup">
        {options.map((option) => (
          <ListRow
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            subtitle={option.description}
            icon={option.icon}
            leading={option.leading}
            trailing={
              option.value === value ? <Icon name="check" size={22} color="accent" /> : null
            }
            onPress={() => {
              sheetProps.onClose();
              onChange(option.value);
            }}
          />
        ))}
      </View>
      {children}
    </Sheet>
  );
}
