const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");

// A layer may import only the layers listed after it.
const LAYERS = [
  "app",
  "features",
  "common",
  "context",
  "keyboard/view",
  "keyboard/engine",
  "keyboard/config",
  "records",
  "schema",
  "services",
].map((layer) => `./src/${layer}`);

const FEATURES = [
  "Backup",
  "Calibration",
  "Clipboard",
  "Feedback",
  "Home",
  "Languages",
  "Layout",
  "Macros",
  "Practice",
  "Privacy",
  "Remaps",
  "Setup",
  "Typing",
];

const zones = [
  ...LAYERS.slice(1).map((target, index) => ({
    target,
    from: LAYERS.slice(0, index + 1),
  })),
  ...FEATURES.map((feature) => ({
    target: `./src/features/${feature}`,
    from: "./src/features",
    except: [`./${feature}`],
  })),
  { target: ["./src", "./index.ts"], from: ["./dev", "./test", "./scripts"] },
  {
    target: [...LAYERS.slice(0, -1), "./dev"],
    from: "./src/services/device",
    message: "Only index.ts imports the device services.",
  },
];

module.exports = defineConfig([
  globalIgnores([
    "ios",
    "android",
    "**/dist",
    "**/build",
    "**/.build",
    "**/.expo",
    "test-results",
  ]),
  expoConfig,
  {
    settings: { "import/resolver": { typescript: true } },
    rules: {
      "import/no-restricted-paths": ["error", { zones }],
      "prefer-const": "error",
    },
  },
  {
    files: ["{src,dev,scripts}/**/*.{ts,tsx}", "index.ts"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
      "@typescript-eslint/explicit-function-return-type": [
        "error",
        { allowExpressions: true },
      ],
    },
  },
  {
    files: ["src/**", "index.ts"],
    rules: {
      "no-console": "error",
      "no-restricted-globals": [
        "error",
        "fetch",
        "XMLHttpRequest",
        "WebSocket",
      ],
    },
  },
]);
