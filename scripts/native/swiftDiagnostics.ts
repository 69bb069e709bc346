interface Diagnostic {
  location: string;
  message: string;
  sourceLine: string;
  notes: string[];
}

const PLATFORM_PREFIX = /^k?(CF|CG|CT|NS|UI|UT)[A-Z]/;

/** The names without such a prefix that the sources use from Apple's frameworks and Expo. */
const PLATFORM_NAMES = new Set(
  `AsyncFunction AudioServicesPlaySystemSound Exception Function Module
  ModuleDefinition Name accessibilityContainer accessibilityCustomActions
  accessibilityElements accessibilityFrameInContainerSpace accessibilityLabel
  accessibilityTraits advanceToNextInputMode announcement autoreleasepool
  backgroundColor bottomAnchor bounds containerURL custom dismissKeyboard
  extensionContext font frame handleInputModeList hasFullAccess heightAnchor
  identity isMultipleTouchEnabled isOpaque isUserInteractionEnabled layer
  layoutChanged leftAnchor light localOnly location main
  needsInputModeSwitchKey no notEnabled primaryLanguage rightAnchor
  safeAreaInsets selected setNeedsDisplay textDocumentProxy timestamp traitCollection
  translatesAutoresizingMaskIntoConstraints value view viewIfLoaded`.split(
    /\s+/,
  ),
);

/** Each pattern captures the name that is missing. */
const MISSING_NAME_PATTERNS = [
  /^cannot find (?:type )?'(\w+)/,
  /has no member '(\w+)'$/,
  /reference to member '(\w+)'/,
  /^protocol requires (?:function|property) '(\w+)/,
];

/** Consequences of a missing type or superclass, or of the lack of Objective-C. */
const CONSEQUENCE_PATTERNS = [
  /Objective-C/,
  /^'nil' requires a contextual type$/,
  /^'super' members cannot be referenced in a root class$/,
  /^cannot infer type of closure parameter '_'/,
  /^method does not override any method from its superclass$/,
];

const parseErrors = (output: string): Diagnostic[] => {
  const diagnostics: (Diagnostic & { severity: string })[] = [];
  const pattern = /^(?:(\S.*?): )?(error|warning|note): (.*)$(?=\n(.*))/gm;
  for (const match of `${output}\n`.matchAll(pattern)) {
    const [, location = "swiftc", severity, message, sourceLine] = match;
    if (severity === "note") diagnostics.at(-1)?.notes.push(message);
    else
      diagnostics.push({ location, severity, message, sourceLine, notes: [] });
  }
  return diagnostics.filter(({ severity }) => severity === "error");
};

const lacksPlatformName = (message: string): boolean =>
  MISSING_NAME_PATTERNS.some((pattern) => {
    const name = pattern.exec(message)?.[1] ?? "";
    return PLATFORM_PREFIX.test(name) || PLATFORM_NAMES.has(name);
  });

const isExplained = ({ message, sourceLine, notes }: Diagnostic): boolean => {
  // A class whose superclass is missing inherits no initializer.
  if (message === "argument passed to call that takes no arguments") {
    return PLATFORM_NAMES.has(/\((\w+):/.exec(sourceLine)?.[1] ?? "");
  }
  if (message.includes("does not conform to protocol")) {
    const requirements = notes.filter((note) =>
      note.startsWith("protocol requires"),
    );
    return requirements.length > 0 && requirements.every(lacksPlatformName);
  }
  return (
    lacksPlatformName(message) ||
    CONSEQUENCE_PATTERNS.some((pattern) => pattern.test(message))
  );
};

/**
 * Returns the errors in swiftc's `output` that no missing platform name
 * explains. Throws if there is no error at all, since swiftc then checked nothing.
 */
export const listUnexplainedErrors = (output: string): string[] => {
  const errors = parseErrors(output);
  if (errors.length === 0) {
    throw new Error(`swiftc reported no missing name:\n${output}`);
  }
  return errors
    .filter((error) => !isExplained(error))
    .map(({ location, message }) => `${location}: ${message}`);
};
