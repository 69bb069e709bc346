import {
  type ReactElement,
  type ReactNode,
  type Ref,
  use,
  useImperativeHandle,
  useRef,
  useState,
} from "react";
import {
  StyleSheet,
  type TextInput as NativeTextInput,
  View,
} from "react-native";
import { TextInput, type TextInputProps } from "react-native-paper";

import { useAppearance, usePalette } from "@/context/ThemeContext";
import { clamp } from "@/records/numbers";

import {
  FocusedFieldContext,
  VisibleHeightContext,
} from "../hooks/useFieldScrolling";
import { MIN_TOUCH_SIZE, MONOSPACE_FONT } from "../styles/theme";
import { FieldFooter, type FieldFooterProps } from "./FieldFooter";

/**
 * An input lays out a paste before it reports it, so `maxLength` must truncate
 * a huge one. This margin keeps the result over `maxUnits`, so it is rejected.
 */
const TRUNCATION_MARGIN_UNITS = 1_000;

/** The heights of a multiline field's text area, from two lines up. */
const TEXT_AREA_HEIGHTS = { min: 40, initial: 96, max: 140 };

/** The label, the margins, a message of two lines and the screen's padding. */
const FIELD_FRAME_HEIGHT = 84;

const styles = StyleSheet.create({
  outline: { borderRadius: 12 },
  content: { fontFamily: MONOSPACE_FONT },
  // Text scrolls through padding, where it would overlap the label.
  multiline: {
    marginBottom: 8,
    marginTop: 14,
    paddingBottom: 0,
    paddingTop: 0,
  },
});

/** Includes `error`, which still applies to the text in the field. */
const formatRejection = (
  limitMessage: string,
  error?: string | null,
): string => {
  const message = `That's too long to paste. ${limitMessage}`;
  return error && error !== limitMessage ? `${message}\n${error}` : message;
};

export type TextFieldProps = Omit<
  TextInputProps,
  "error" | "label" | "maxLength" | "mode" | "onChangeText" | "ref"
> &
  FieldFooterProps & {
    ref?: Ref<TextFieldHandle>;
    label: string;
    value: string;
    /** An edit that exceeds this UTF-16 length is rejected whole. */
    maxUnits: number;
    /** States the field's limit after a rejected edit. */
    limitMessage: string;
    /** Controls below the input, which are scrolled into view with it. */
    toolbar?: ReactNode;
    onChangeText: (text: string) => void;
  };

export interface TextFieldHandle {
  /** Also scrolls to the field if it has the focus already. */
  focus: () => void;
}

/**
 * A monospace field that opts out of the system's text corrections. Our keyboard
 * expands no macro in it unless it is multiline.
 */
export const TextField = ({
  ref,
  label,
  value,
  hint,
  error,
  counter,
  maxUnits,
  limitMessage,
  toolbar,
  onChangeText,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactElement => {
  const appearance = useAppearance();
  const palette = usePalette();
  const maxHeight = clamp(
    use(VisibleHeightContext) -
      FIELD_FRAME_HEIGHT -
      (toolbar ? MIN_TOUCH_SIZE : 0),
    TEXT_AREA_HEIGHTS.min,
    TEXT_AREA_HEIGHTS.max,
  );
  const minHeight = Math.min(TEXT_AREA_HEIGHTS.initial, maxHeight);
  const containerRef = useRef<View>(null);
  const inputRef = useRef<NativeTextInput>(null);
  const setFocusedField = use(FocusedFieldContext);
  const [valueAtRejection, setValueAtRejection] = useState<string | null>(null);
  if (valueAtRejection !== null && valueAtRejection !== value) {
    setValueAtRejection(null);
  }

  useImperativeHandle(ref, () => ({
    focus: () => {
      inputRef.current?.focus();
      setFocusedField?.(containerRef.current);
    },
  }));

  const handleChangeText = (text: string): void => {
    if (text.length > maxUnits) setValueAtRejection(value);
    else onChangeText(text);
  };

  const errorText =
    valueAtRejection === null ? error : formatRejection(limitMessage, error);

  return (
    <View ref={containerRef} collapsable={false}>
      <TextInput
        ref={inputRef}
        mode="outlined"
        label={label}
        aria-label={label}
        accessibilityHint={errorText ?? hint}
        value={value}
        maxLength={maxUnits + TRUNCATION_MARGIN_UNITS}
        error={Boolean(errorText)}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        smartInsertDelete={false}
        // The iOS keyboard recognises a field without macros by this value.
        textContentType={props.multiline ? "none" : "nameSuffix"}
        keyboardAppearance={appearance}
        disableFullscreenUI
        activeOutlineColor={palette.primaryText}
        outlineStyle={styles.outline}
        contentStyle={[
          styles.content,
          props.multiline && [styles.multiline, { maxHeight, minHeight }],
        ]}
        onChangeText={handleChangeText}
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
      <FieldFooter hint={hint} error={errorText} counter={counter} />
      {toolbar}
    </View>
  );
};
