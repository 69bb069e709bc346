import type { ReactElement } from "react";

import {
  forceQuit,
  loadSampleData,
  resetPhone,
  setPlatform,
  setSystemLanguages,
} from "../phone/actions";
import {
  useAppearance,
  usePageState,
  useSystemSettings,
} from "../phone/phoneState";
import { services } from "../phone/services";
import { ButtonGroup } from "./ButtonGroup";

const MULTILINGUAL_TAGS = ["en-US", "de-DE", "uk-UA"];

interface SwitchProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  autoFocus?: boolean;
}

const Switch = ({
  label,
  isOn,
  onChange,
  autoFocus,
}: SwitchProps): ReactElement => (
  <label className="switch">
    {label}
    <input
      type="checkbox"
      role="switch"
      aria-checked={isOn}
      checked={isOn}
      autoFocus={autoFocus}
      onChange={(event) => onChange(event.target.checked)}
    />
  </label>
);

export const Controls = (): ReactElement => {
  const settings = useSystemSettings();
  const appearance = useAppearance();
  const openSettingsCount = usePageState((state) => state.openSettingsCount);
  const isOpenedByApp = openSettingsCount > 0;
  const { keyboardSystem } = services;
  return (
    <section className="controls">
      <h2>Phone controls</h2>
      {/* Each "Open Settings" remounts the group, which focuses and highlights it. */}
      <div
        key={openSettingsCount}
        className={isOpenedByApp ? "highlighted" : undefined}
      >
        <Switch
          label="Keyboard enabled"
          isOn={settings.isEnabled}
          autoFocus={isOpenedByApp}
          onChange={(isEnabled) => keyboardSystem.setStatus({ isEnabled })}
        />
        <Switch
          label="Full Access"
          isOn={settings.hasFullAccess}
          onChange={(hasFullAccess) =>
            keyboardSystem.setStatus({ hasFullAccess })
          }
        />
      </div>
      <Switch
        label="Dark mode"
        isOn={appearance === "dark"}
        onChange={(isDark) =>
          useSystemSettings.setState({ appearance: isDark ? "dark" : "light" })
        }
      />
      <Switch
        label="Multilingual phone"
        isOn={settings.systemLanguages.length > 1}
        onChange={(isOn) =>
          setSystemLanguages(isOn ? MULTILINGUAL_TAGS : ["en-US"])
        }
      />
      <div className="wide-only">
        <Switch
          label="Landscape"
          isOn={settings.isLandscape}
          onChange={(isLandscape) =>
            useSystemSettings.setState({ isLandscape })
          }
        />
      </div>
      <ButtonGroup
        className="platforms"
        label="Platform"
        options={[
          { value: "ios", title: "iOS" },
          { value: "android", title: "Android" },
        ]}
        value={settings.platform}
        onSelect={setPlatform}
      />
      <div className="actions">
        <button className="action" onClick={forceQuit}>
          Force-quit
        </button>
        <button className="action" onClick={resetPhone}>
          Reset phone
        </button>
        <button className="action" onClick={loadSampleData}>
          Load sample data
        </button>
      </div>
    </section>
  );
};
