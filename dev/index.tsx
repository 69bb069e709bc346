import { registerRootComponent } from "expo";

import { DevPage } from "./page/DevPage";
import { suppressBrowserGestures } from "./phone/browserGestures";

suppressBrowserGestures();
registerRootComponent(DevPage);
