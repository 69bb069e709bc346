import { type ReactElement, startTransition, useState } from "react";
import { TextInput } from "react-native-paper";

import { TextField } from "@/common/components/TextField";

const MAX_QUERY_UNITS = 200;

type SearchFieldProps = { onQueryChange: (query: string) => void };

/** Owns its text, so that a keystroke never waits for the list to render. */
export const SearchField = ({
  onQueryChange,
}: SearchFieldProps): ReactElement => {
  const [text, setText] = useState("");

  const handleChangeText = (query: string): void => {
    setText(query);
    startTransition(() => onQueryChange(query.trim()));
  };

  return (
    <TextField
      label="Search macros"
      value={text}
      maxUnits={MAX_QUERY_UNITS}
      limitMessage={`Search for at most ${MAX_QUERY_UNITS} characters.`}
      returnKeyType="search"
      right={
        text !== "" && (
          <TextInput.Icon
            icon="close"
            accessibilityLabel="Clear search"
            onPress={() => handleChangeText("")}
          />
        )
      }
      onChangeText={handleChangeText}
    />
  );
};
