import { type ReactElement, useMemo } from "react";

import { TextField, type TextFieldProps } from "@/common/components/TextField";
import { useServices } from "@/context/ServicesContext";
import { MACRO_FIELDS, type MacroField } from "@/records/macroRules";

import { trimTrigger } from "../services/macroRecords";

type DraftFieldProps = Omit<
  TextFieldProps,
  "label" | "limitMessage" | "maxUnits"
> & { field: MacroField };

export const DraftField = ({
  field,
  value,
  ...props
}: DraftFieldProps): ReactElement => {
  const { graphemes } = useServices();
  const { label, maxLength, maxUnits, lengthError } = MACRO_FIELDS[field];
  // One native call. `maxUnits` bounds the length of `value`.
  const count = useMemo(
    () =>
      graphemes.split(field === "trigger" ? trimTrigger(value) : value).length,
    [field, graphemes, value],
  );
  return (
    <TextField
      label={label}
      value={value}
      maxUnits={maxUnits}
      limitMessage={lengthError}
      counter={{ count, limit: maxLength }}
      {...props}
    />
  );
};
