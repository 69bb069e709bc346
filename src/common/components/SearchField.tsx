import type { ReactElement } from "react";
import { TextInput } from "react-native-paper";

import { useGuardedPress } from "@/context/DoubleTapGuard";

import { TextField, type TextFieldProps } from "./TextField";

const MAX_QUERY_UNITS = 200;

type SearchFieldProps = Pick<
  TextFieldProps,
  "label" | "onChangeText" | "value"
>;

export const SearchField = (props: SearchFieldProps): ReactElement => {
  const clearQuery = useGuardedPress(() => props.onChangeText(""));
  return (
    <TextField
      maxUnits={MAX_QUERY_UNITS}
      limitMessage={`Search for at most ${MAX_QUERY_UNITS} characters.`}
      returnKeyType="search"
      right={
        props.value !== "" && (
          <TextInput.Icon
            icon="close"
            accessibilityLabel="Clear search"
            onPress={clearQuery}
          />
        )
      }
      {...props}
    />
  );
};
