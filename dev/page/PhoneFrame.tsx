import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useState,
} from "react";

import { PALETTES } from "@/keyboard/config/palette";
import type { Appearance } from "@/schema/drawing";
import type { Theme } from "@/schema/settings";

import { useAppearance } from "../phone/phoneState";
import { createThemeStyle } from "./themeStyle";

const INITIAL_SCREEN_SIZE = { width: 390, height: 844 };

export const ScreenSizeContext = createContext(INITIAL_SCREEN_SIZE);

interface StatusBarProps {
  appearance: Appearance;
}

const StatusBar = ({ appearance }: StatusBarProps): ReactElement => {
  const { text } = PALETTES[appearance];
  return (
    <div className="status-bar" aria-hidden>
      <span>9:41</span>
      <span className="camera" />
      <span>
        <MaterialCommunityIcons name="airplane" size={15} color={text} />
        <MaterialCommunityIcons name="battery" size={15} color={text} />
      </span>
    </div>
  );
};

interface PhoneFrameProps {
  name: "notes" | "app";
  /** The theme of the app on the screen, which the system bars follow. */
  theme?: Theme;
  children: ReactNode;
}

export const PhoneFrame = ({
  name,
  theme = "auto",
  children,
}: PhoneFrameProps): ReactElement => {
  const systemAppearance = useAppearance();
  const appearance = theme === "auto" ? systemAppearance : theme;
  const [screenSize, setScreenSize] = useState(INITIAL_SCREEN_SIZE);
  const observeScreen = useCallback((screen: HTMLDivElement) => {
    const observer = new ResizeObserver(([{ contentRect }]) => {
      // A hidden phone measures 0.
      if (contentRect.width > 0) setScreenSize(contentRect);
    });
    observer.observe(screen);
    return () => observer.disconnect();
  }, []);

  return (
    <div
      className={`phone ${name}-phone`}
      data-testid={`${name}-phone`}
      ref={observeScreen}
      style={createThemeStyle(appearance)}
    >
      <StatusBar appearance={appearance} />
      <ScreenSizeContext value={screenSize}>{children}</ScreenSizeContext>
      <div className="home-bar" />
    </div>
  );
};
