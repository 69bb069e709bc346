import { type ReactElement, useSyncExternalStore } from "react";
import { View } from "react-native";

import type { MemoryTextTarget } from "@/keyboard/view/textTarget";
import { alignToCodePoint } from "@/records/characters";

import { AppText } from "../components/AppText";
import { createStyleHook } from "../styles/createStyleHook";
import { MONOSPACE_FONT } from "../styles/theme";

/** The UTF-16 units shown on each side of the cursor. */
const UNITS_BEFORE_CURSOR = 24;
const UNITS_AFTER_CURSOR = 8;

const useStyles = createStyleHook((palette) => ({
  line: { alignItems: "center", flex: 1, flexDirection: "row" },
  text: { flexShrink: 1, fontFamily: MONOSPACE_FONT },
  placeholder: { flexShrink: 1, paddingLeft: 4 },
  selection: { backgroundColor: palette.pressedKey },
  cursor: { backgroundColor: palette.primary, height: 20, width: 2 },
}));

/** No-break spaces keep their width at the end of a line. */
const formatWhitespace = (text: string): string =>
  text.replaceAll("\n", "↵").replaceAll("\t", "⇥").replaceAll(" ", "\u00a0");

type PreviewTextProps = {
  target: MemoryTextTarget;
  placeholder: string;
};

/** One line of the text around the cursor of `target`. */
export const PreviewText = ({
  target,
  placeholder,
}: PreviewTextProps): ReactElement => {
  const styles = useStyles();
  const { before, selected, after } = useSyncExternalStore(
    target.addChangeListener,
    target.getText,
  );
  const startIndex = Math.max(0, before.length - UNITS_BEFORE_CURSOR);
  const endIndex = alignToCodePoint(after, UNITS_AFTER_CURSOR);
  return (
    <View accessible style={styles.line} testID="preview-text">
      <AppText numberOfLines={1} ellipsizeMode="head" style={styles.text}>
        {formatWhitespace(before.slice(alignToCodePoint(before, startIndex)))}
      </AppText>
      {selected === "" ? (
        <View style={styles.cursor} />
      ) : (
        <AppText
          numberOfLines={1}
          ellipsizeMode="middle"
          style={[styles.text, styles.selection]}
        >
          {formatWhitespace(selected)}
        </AppText>
      )}
      {before + selected + after === "" ? (
        <AppText
          variant="secondary"
          numberOfLines={1}
          style={styles.placeholder}
        >
          {placeholder}
        </AppText>
      ) : (
        <AppText numberOfLines={1} style={styles.text}>
          {formatWhitespace(after.slice(0, endIndex))}
        </AppText>
      )}
    </View>
  );
};
