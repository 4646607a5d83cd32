import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useIsOnline } from "@/api/connectivity";
import { useRequireAccount } from "@/hooks/useRequireAccount";

interface SellAction {
  label: string;
  icon: "plus" | "tag-outline";
  disabled: boolean;
  onPress: () => void;
}

/** The props of a button or menu item that opens the form, prefilled when `vehicleId` is given. */
export function useSellAction(vehicleId?: string): SellAction {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireAccount = useRequireAccount();
  const isOnline = useIsOnline();
  return {
    label: t(vehicleId ? "market.sellThisBike" : "market.sell"),
    icon: vehicleId ? "tag-outline" : "plus",
    disabled: !isOnline,
    onPress: () => requireAccount(() => navigation.navigate("CreateListing", { vehicleId })),
  };
}
