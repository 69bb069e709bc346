import type { ReturnAction } from "@/schema/keyboardConfig";
import type { FieldKind } from "@/schema/events";

interface NotesField {
  /** The text of the button that selects the field. */
  title: string;
  accessibleName: string;
  placeholder: string;
  returnAction: ReturnAction;
  hint: string;
}

const NO_PROSE_HINT = "Double space and letter-pair weighting are off here.";

export const NOTES_FIELDS: Record<FieldKind, NotesField> = {
  text: {
    title: "Text",
    accessibleName: "Notes",
    placeholder: "Type “teh”. It stays “teh”.",
    returnAction: "newline",
    hint: "",
  },
  password: {
    title: "Password",
    accessibleName: "Password",
    placeholder: "Any made-up password",
    returnAction: "done",
    hint: "Nothing typed here is previewed, expanded or remembered.",
  },
  url: {
    title: "URL",
    accessibleName: "URL",
    placeholder: "example.com/path",
    returnAction: "go",
    hint: NO_PROSE_HINT,
  },
  email: {
    title: "E-mail",
    accessibleName: "E-mail",
    placeholder: "name@example.com",
    returnAction: "send",
    hint: NO_PROSE_HINT,
  },
  number: {
    title: "Number",
    accessibleName: "Number",
    placeholder: "-1234.5",
    returnAction: "next",
    hint: "ABC leads to the letters, and 123 back.",
  },
  pin: {
    title: "PIN",
    accessibleName: "PIN",
    placeholder: "0000",
    returnAction: "done",
    hint: "The number pad, with no previews, clips or undo.",
  },
  terminal: {
    title: "Terminal",
    accessibleName: "Terminal",
    placeholder: "Shows each key it receives. Try Ctrl, then C.",
    returnAction: "newline",
    hint: "",
  },
};

export const FIELD_KINDS = Object.keys(NOTES_FIELDS) as FieldKind[];
