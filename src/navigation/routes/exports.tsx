import { ExportScreen } from "@/features/exports/ExportScreen";

export const exportsScreens = {
  Export: ExportScreen,
};
