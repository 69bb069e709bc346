import type { Host } from "@/schema/events";

import { AndroidAdapter } from "../editors/adapters/androidAdapter";
import { ExactAdapter } from "../editors/adapters/exactAdapter";
import type {
  AdapterEnvironment,
  FieldAdapter,
} from "../editors/adapters/fieldAdapter";
import { IosAdapter } from "../editors/adapters/iosAdapter";
import type { EditorOptions } from "../editors/editorOptions";

export const HOST_NAMES = ["exact", "ios", "android"] as const;
export type HostName = (typeof HOST_NAMES)[number];

interface HostModel {
  traits: Host;
  editorOptions: Partial<EditorOptions>;
  createAdapter(environment: AdapterEnvironment): FieldAdapter;
}

const DEFAULT_TRAITS: Host = {
  width: 390,
  screenHeight: 844,
  isLandscape: false,
  appearance: "light",
  fieldKind: "text",
  returnAction: "newline",
  hasFullAccess: true,
  isLocked: false,
  allowsLearning: true,
  systemLanguages: [],
  allowsRewrites: true,
  lineBreakHandling: "literal",
  globe: "none",
  gatesSharedStore: true,
  truncatesSelection: false,
  setsSelection: true,
  mayMoveByGrapheme: false,
  acceptsKeyEvents: true,
  allowsOverflow: true,
  maxUndoUnits: null,
};

/** The hosts of the scenarios, the fuzzer and the dev page. */
export const HOSTS: Record<HostName, HostModel> = {
  exact: {
    traits: DEFAULT_TRAITS,
    editorOptions: { delayMs: 0, replyDelayMs: 0 },
    createAdapter: (environment) => new ExactAdapter(environment),
  },
  ios: {
    traits: {
      ...DEFAULT_TRAITS,
      lineBreakHandling: "returnKey",
      truncatesSelection: true,
      setsSelection: false,
      mayMoveByGrapheme: true,
      acceptsKeyEvents: false,
      allowsOverflow: false,
      maxUndoUnits: 20_000,
    },
    editorOptions: {},
    createAdapter: (environment) => new IosAdapter(environment),
  },
  android: {
    traits: { ...DEFAULT_TRAITS, gatesSharedStore: false, globe: "toolsPanel" },
    editorOptions: {},
    createAdapter: (environment) => new AndroidAdapter(environment),
  },
};

/** Returns the traits that a controller derives for a field with `options`. */
export const createHostTraits = (
  hostName: HostName,
  options: Partial<EditorOptions>,
  overrides: Partial<Host>,
): Host => {
  const host = { ...HOSTS[hostName].traits, ...overrides };
  if (overrides.lineBreakHandling !== undefined) return host;
  if (options.isSingleLine || host.fieldKind !== "text")
    host.lineBreakHandling = "returnKey";
  else if (options.isChromium && hostName === "android")
    host.lineBreakHandling = "literalInText";
  return host;
};
