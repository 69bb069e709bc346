import type { ReactElement } from "react";

import { Screen } from "@/common/components/Screen";
import { TextField } from "@/common/components/TextField";

export const HomeScreen = (): ReactElement => (
  <Screen>
    <TextField label="Try the keyboard" multiline />
  </Screen>
);
