import type { ReactElement } from "react";
import { Text, View } from "react-native";

import { AppIcon, type IconName } from "@/common/components/AppIcon";
import { useAppearance } from "@/context/ThemeContext";
import { KEYBOARD_THEMES } from "@/keyboard/config/parameters/themes";
import type { KeyVariant } from "@/schema/keyboardConfig";

import { usePracticeStyles } from "../styles/usePracticeStyles";

type KeyCapProps = { variant: KeyVariant };

/** A decorative picture of one key. */
export const KeyCap = ({
  variant: { label, font, size, style },
}: KeyCapProps): ReactElement => {
  const styles = usePracticeStyles();
  const { fill, text } = KEYBOARD_THEMES[useAppearance()].styles[style];
  return (
    <View
      aria-hidden
      style={[styles.keyCap, fill !== null && { backgroundColor: fill }]}
    >
      {font === "icon" ? (
        <AppIcon name={label as IconName} size={size} color={text} />
      ) : (
        <Text
          allowFontScaling={false}
          style={[
            styles.keyLabel,
            font === "monospace" && styles.monospace,
            { color: text, fontSize: size },
          ]}
        >
          {label}
        </Text>
      )}
    </View>
  );
};
