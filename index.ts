import { registerRootComponent } from "expo";
import { createElement } from "react";

import { App } from "@/App";
import { getRecorder } from "@/features/recording/connectRecorder";
import { createNativeServices } from "@/native/createNativeServices";

const services = createNativeServices();
// The system can run this file only to deliver fixes or draw the widget, and then App is never mounted.
getRecorder(services);

registerRootComponent(() => createElement(App, { services }));
