import "@expo/metro-runtime";

import { registerRootComponent } from "expo";

import { Phone } from "./Phone";
import { Workbench } from "./Workbench";

// The workbench shows this same page, with `?phone`, in a phone-sized frame.
registerRootComponent(new URLSearchParams(location.search).has("phone") ? Phone : Workbench);
