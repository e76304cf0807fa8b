import { registerRootComponent } from "expo";
import { type ReactNode, useState } from "react";
import { App } from "@/app/App";
import { AlertDialog } from "./browser/AlertDialog";
import { createDevServices } from "./devServices";
import { DevMenu } from "./menu/DevMenu";

const services = createDevServices();

function DevApp(): ReactNode {
  const [launchCount, setLaunchCount] = useState(0);
  return (
    <App key={launchCount} services={services}>
      <DevMenu onRelaunch={() => setLaunchCount(launchCount + 1)} />
      <AlertDialog />
    </App>
  );
}

registerRootComponent(DevApp);
