import { type ReactElement, use, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { TextInput, type TextInputProps } from "react-native-paper";

import { useAppearance, usePalette } from "@/context/ThemeContext";

import { formatNumber } from "../format";
import { FocusedFieldContext } from "../hooks/useFieldScrolling";
import { MONOSPACE_FONT, SPACING } from "../styles/theme";
import { AppText } from "./AppText";

const styles = StyleSheet.create({
  outline: { borderRadius: 12 },
  content: { fontFamily: MONOSPACE_FONT },
  multiline: { maxHeight: 180, minHeight: 112 },
  footer: {
    flexDirection: "row",
    gap: SPACING,
    paddingHorizontal: 4,
    paddingTop: 4,
  },
  message: { flex: 1 },
});

type TextFieldProps = Omit<TextInputProps, "label" | "error" | "mode"> & {
  label: string;
  /** Shown below the field while there is no error. */
  hint?: string;
  error?: string | null;
  counter?: { count: number; limit: number };
};

/** A monospace field that opts out of the system's text corrections. */
export const TextField = ({
  label,
  hint,
  error,
  counter,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactElement => {
  const appearance = useAppearance();
  const palette = usePalette();
  const containerRef = useRef<View>(null);
  const setFocusedField = use(FocusedFieldContext);
  const hasFooter = Boolean(error || hint || counter);
  return (
    <View ref={containerRef} collapsable={false}>
      <TextInput
        mode="outlined"
        label={label}
        aria-label={label}
        accessibilityHint={error || hint}
        error={Boolean(error)}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        smartInsertDelete={false}
        // React Native has no other way to turn off iOS smart punctuation.
        keyboardType="ascii-capable"
        keyboardAppearance={appearance}
        disableFullscreenUI
        activeOutlineColor={palette.primaryText}
        outlineStyle={styles.outline}
        contentStyle={[styles.content, props.multiline && styles.multiline]}
        onFocus={(event) => {
          setFocusedField?.(containerRef.current);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocusedField?.(null);
          onBlur?.(event);
        }}
        {...props}
      />
      {hasFooter && (
        <View style={styles.footer}>
          <AppText
            variant={error ? "error" : "secondary"}
            role={error ? "alert" : undefined}
            style={styles.message}
          >
            {error || hint}
          </AppText>
          {counter && (
            <AppText
              variant={counter.count > counter.limit ? "error" : "secondary"}
            >
              {formatNumber(counter.count)} / {formatNumber(counter.limit)}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
};
