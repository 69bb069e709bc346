import type { FieldKind } from "@/schema/events";

import type { EditorOptions } from "../editors/editorOptions";
import { HOST_NAMES, HOSTS } from "./hosts";
import type { Scenario } from "./scenario";
import { parseWallClock } from "./wallClock";

/** Throws unless `value` suits the field called `name`. */
type Validator = (value: unknown, name: string) => void;
type Validators = Record<string, Validator>;

const createValidator =
  (description: string, isValid: (value: any) => boolean): Validator =>
  (value, name) => {
    if (isValid(value)) return;
    throw new Error(
      `"${name}" must be ${description}, not ${JSON.stringify(value)}`,
    );
  };

const createEnumValidator = (values: readonly string[]) =>
  createValidator(`one of ${values.join(", ")}`, (value) =>
    values.includes(value),
  );

const checkString = createValidator(
  "a string",
  (value) => typeof value === "string",
);
const checkBoolean = createValidator(
  "a boolean",
  (value) => typeof value === "boolean",
);
const checkInteger = createValidator("an integer", Number.isInteger);
const checkDuration = createValidator(
  "a non-negative number of ms",
  (value) => Number.isFinite(value) && value >= 0,
);
const checkPair = createValidator(
  "a pair of numbers",
  (value) =>
    Array.isArray(value) && value.length === 2 && value.every(Number.isFinite),
);
const checkArray = createValidator("an array", Array.isArray);
const checkObject = createValidator(
  "an object",
  (value) =>
    typeof value === "object" && value !== null && !Array.isArray(value),
);

/** `fieldType` names the object's fields in the error about an unknown one. */
const createObjectValidator =
  (fieldType: string, validators: Validators): Validator =>
  (value, name) => {
    checkObject(value, name);
    for (const [fieldName, fieldValue] of Object.entries(value as object)) {
      if (!Object.hasOwn(validators, fieldName))
        throw new Error(`Unknown ${fieldType} "${fieldName}"`);
      if (fieldValue !== undefined)
        validators[fieldName](fieldValue, fieldName);
    }
  };

const createListValidator =
  (checkItem: Validator): Validator =>
  (value, name) => {
    checkArray(value, name);
    (value as unknown[]).forEach((item, index) =>
      checkItem(item, `${name}[${index}]`),
    );
  };

/** A trait has the type of its default; a null default stands for no limit. */
const checkTraits = createObjectValidator(
  "trait",
  Object.fromEntries(
    Object.entries(HOSTS.exact.traits).map(([name, defaultValue]) => {
      const type = typeof (defaultValue ?? 0);
      const isValid = (value: unknown) =>
        value === defaultValue || typeof value === type;
      return [name, createValidator(`a ${type}`, isValid)];
    }),
  ),
);

const checkEditor = createObjectValidator("editor option", {
  delayMs: checkDuration,
  replyDelayMs: checkDuration,
  maxLength: checkInteger,
  acceptsOnly: checkString,
  groupsDigits: checkBoolean,
  clearsOnSend: checkBoolean,
  advancesFocus: checkBoolean,
  isSingleLine: checkBoolean,
  hidesText: checkBoolean,
  movesByGrapheme: checkBoolean,
  contextSpansLines: checkBoolean,
  selectionMoveOrigin: createEnumValidator(["edge", "start", "end", "none"]),
  keyDelayMs: checkDuration,
  hasSurroundingText: checkBoolean,
  restartsOnFocusMove: checkBoolean,
  isChromium: checkBoolean,
  rowLength: checkInteger,
  acceptsSelection: checkBoolean,
} satisfies Record<keyof EditorOptions, Validator>);

/** The first field of each entry names the step. */
const STEP_FIELDS: Validators[] = [
  { tap: checkString, at: checkPair },
  { type: checkString },
  { swipe: checkString, at: checkPair, by: checkPair, ms: checkDuration },
  { hold: checkString, at: checkPair, ms: checkDuration },
  {
    down: checkString,
    at: checkPair,
    finger: checkInteger,
    lateMs: checkDuration,
  },
  { move: checkPair, finger: checkInteger, lateMs: checkDuration },
  { choose: checkString, finger: checkInteger },
  { up: checkInteger, lateMs: checkDuration },
  { cancel: checkInteger },
  { wait: checkDuration },
  { host: checkString },
  { focus: checkString },
  { stall: checkDuration },
  { reopen: checkBoolean },
  { traits: checkTraits },
  { clipboard: checkString, sensitive: checkBoolean },
  { activate: checkString, action: checkInteger },
];

const checkStep: Validator = (value, name) => {
  checkObject(value, name);
  const step = value as Record<string, unknown>;
  const validators = STEP_FIELDS.find(
    (fields) => Object.keys(fields)[0] in step,
  );
  if (validators === undefined)
    throw new Error(`Unknown step ${JSON.stringify(step)}`);
  createObjectValidator("step field", validators)(step, name);
  if ("hold" in step) checkDuration(step.ms, "ms");
};

const checkMacro = createObjectValidator("macro field", {
  trigger: checkString,
  expansion: checkString,
  enabled: checkBoolean,
  immediate: checkBoolean,
  propagateCase: checkBoolean,
  variables: checkBoolean,
  template: checkString,
  checksum: checkInteger,
});

const checkTime = createValidator(
  "an ISO 8601 time with a UTC offset",
  (value) => typeof value === "string" && parseWallClock(value) !== null,
);

const FIELD_KINDS: FieldKind[] = [
  "text",
  "password",
  "pin",
  "url",
  "email",
  "number",
  "terminal",
];

const checkScenario = createObjectValidator("scenario field", {
  name: checkString,
  steps: createListValidator(checkStep),
  text: checkString,
  field: createEnumValidator(FIELD_KINDS),
  host: createEnumValidator(HOST_NAMES),
  traits: checkTraits,
  editor: checkEditor,
  // Scenarios store unknown and ill-typed settings on purpose.
  settings: checkObject,
  macros: createListValidator(checkMacro),
  remaps: createListValidator(checkObject),
  calibration: checkObject,
  stores: createObjectValidator("store", {
    shared: checkObject,
    local: checkObject,
  }),
  fullAccess: checkBoolean,
  clipboard: checkString,
  now: checkTime,
  expect: checkObject,
} satisfies Record<keyof Scenario, Validator>);

/** Throws on an unknown or ill-typed field, which would be ignored silently. */
export const validateScenario = (scenario: Scenario) => {
  if (typeof scenario?.name !== "string" || !Array.isArray(scenario.steps))
    throw new Error('A scenario needs a "name" string and a "steps" array');
  checkScenario(scenario, "scenario");
};
