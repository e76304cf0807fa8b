import { registerRootComponent } from "expo";
import { createElement } from "react";
import { App } from "@/app/App";
import { createPlatformServices } from "@/services/platform/platformServices";

const services = createPlatformServices();

registerRootComponent(() => createElement(App, { services }));
