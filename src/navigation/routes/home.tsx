import type { ReactElement } from "react";

import { HomeScreen } from "@/features/home/HomeScreen";

export function HomeRoute(): ReactElement {
  return <HomeScreen />;
}
