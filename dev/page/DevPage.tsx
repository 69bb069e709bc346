import type { ReactElement } from "react";

import { showView } from "../phone/actions";
import {
  useAppearance,
  usePageState,
  useSystemSettings,
} from "../phone/phoneState";
import { AppPhone } from "./AppPhone";
import { ButtonGroup } from "./ButtonGroup";
import { Controls } from "./Controls";
import { HapticIndicator } from "./HapticIndicator";
import { Introduction } from "./Introduction";
import { NotesPhone } from "./NotesPhone";
import { createThemeStyle } from "./themeStyle";

export const DevPage = (): ReactElement => {
  const appearance = useAppearance();
  const { platform, isLandscape } = useSystemSettings();
  const view = usePageState((state) => state.view);
  return (
    <div
      className="page"
      data-view={view}
      data-platform={platform}
      data-orientation={isLandscape ? "landscape" : "portrait"}
      style={createThemeStyle(appearance)}
    >
      <nav className="top-bar">
        <img src="/logo.svg" alt="Precision Keyboard" />
        <ButtonGroup
          className="views"
          label="View"
          options={[
            { value: "notes", title: "Notes" },
            { value: "app", title: "App" },
            { value: "controls", title: "Controls" },
          ]}
          value={view}
          onSelect={showView}
        />
      </nav>
      <aside className="sidebar">
        <Introduction />
        <Controls />
      </aside>
      <main className="phones">
        <NotesPhone />
        <AppPhone />
      </main>
      <HapticIndicator />
    </div>
  );
};
