import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { IconName } from "./Icon";
import { IconButton } from "./IconButton";
import { ListRow } from "./ListRow";
import { Sheet } from "./Sheet";

export interface MenuItem {
  label: string;
  icon: IconName;
  onPress: () => void;
  destructive?: boolean;
  disabled?: boolean;
}

interface OverflowMenuProps {
  items: readonly MenuItem[];
  /** The button's accessible name. Defaults to "More". */
  label?: string;
  icon?: IconName;
  /** The sheet's heading. */
  title?: string;
}

/** An icon button that opens its items in a sheet. */
export function OverflowMenu({
  items,
  label,
  icon = "dots-vertical",
  title,
}: OverflowMenuProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon={icon} label={label ?? t("common.more")} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={title}>
        <MenuItemList items={items} onClose={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}

interface MenuItemListProps {
  items: readonly MenuItem[];
  /** Closes the enclosing sheet, before the pressed item's action runs. */
  onClose: () => void;
}

export function MenuItemList({ items, onClose }: MenuItemListProps): ReactElement {
  return (
    <View>
      {items.map(({ label, onPress, ...rowProps }) => (
        <ListRow
          key={label}
          title={label}
          trailing={null}
          onPress={() => {
            onClose();
            onPress();
          }}
          {...rowProps}
        />
      ))}
    </View>
  );
}
