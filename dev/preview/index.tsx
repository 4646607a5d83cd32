import "@expo/metro-runtime";

import { registerRootComponent } from "expo";

import { FakeWidget } from "./FakeWidget";
import { Phone } from "./Phone";
import { Workbench } from "./Workbench";

const parameters = new URLSearchParams(location.search);

// The workbench shows this same page, with `?phone`, in a phone-sized frame.
if (parameters.has("phone")) registerRootComponent(Phone);
else if (parameters.has("widget")) registerRootComponent(() => <FakeWidget />);
else registerRootComponent(Workbench);
