import { existsSync } from "node:fs";
import { join } from "node:path";

import { XML } from "expo/config-plugins";

import {
  resolveBridge,
  RESOURCE_FILE_NAMES,
  runAutolinking,
  setUpGeneratedProject,
} from "./projectsFixture";

const { listPaths, readText, resolvePath } = setUpGeneratedProject("android");

const readXml = (path) => XML.parseXMLAsync(readText(path));

const getManifestPath = (sourceSet) =>
  resolvePath(`android/app/src/${sourceSet}/AndroidManifest.xml`);

const readApplication = async () => {
  const { manifest } = await readXml(
    "android/app/src/main/AndroidManifest.xml",
  );
  return manifest.application[0];
};

/** Maven dependencies are not included: only Gradle resolves those. */
const listLibraryManifestPaths = () => {
  const expoProjects = runAutolinking("resolve", "android").modules.flatMap(
    ({ projects }) => projects,
  );
  const reactNativeProjects = Object.values(
    runAutolinking("react-native-config", "android").dependencies,
  ).map(({ platforms }) => platforms.android);
  return [...expoProjects, ...reactNativeProjects]
    .map(({ sourceDir }) => join(sourceDir, "src/main/AndroidManifest.xml"))
    .filter((path) => existsSync(path));
};

/** Returns the permissions that some manifest requests and none removes. */
const listPermissions = async (buildType) => {
  const paths = [
    getManifestPath(buildType),
    getManifestPath("main"),
    ...listLibraryManifestPaths(),
  ];
  const documents = await Promise.all(
    paths.map((path) => XML.readXMLAsync({ path })),
  );
  const elements = documents.flatMap(
    ({ manifest }) => manifest["uses-permission"] ?? [],
  );
  const permissions = new Set(
    elements.map((element) => element.$["android:name"]),
  );
  for (const element of elements) {
    if (element.$["tools:node"] === "remove")
      permissions.delete(element.$["android:name"]);
  }
  return [...permissions];
};

/** Returns the directories that Gradle adds as `kind`, relative to the root. */
const listSourceDirectories = (kind) => {
  const script = readText("scripts/plugins/keyboardSources.gradle");
  return [...script.matchAll(new RegExp(`${kind}\\.srcDir "(.+)"`, "g"))].map(
    ([, path]) => join("android/app", path),
  );
};

describe("the input method", () => {
  const readService = async () => (await readApplication()).service[0];

  test("is a service that only the system can bind", async () => {
    const service = await readService();
    expect(service.$).toMatchObject({
      "android:permission": "android.permission.BIND_INPUT_METHOD",
      "android:exported": "true",
    });
  });

  test("keeps the name under which users have enabled it", async () => {
    const service = await readService();
    expect(service.$["android:name"]).toBe(
      "app.precisionkeyboard.shell.PrecisionKeyboardService",
    );
  });

  test("names a class that the sources declare", async () => {
    const service = await readService();
    const [, packageName, className] =
      service.$["android:name"].match(/^(.+)\.(\w+)$/);
    const source = readText(`native/android/platform/${className}.kt`);
    expect(source).toContain(`package ${packageName}\n`);
    expect(source).toContain(`\nclass ${className} : InputMethodService()`);
  });

  test("is discoverable by the system", async () => {
    const service = await readService();
    const [action] = service["intent-filter"][0].action;
    expect(action.$["android:name"]).toBe("android.view.InputMethod");
  });

  test("references method.xml", async () => {
    const service = await readService();
    expect(service["meta-data"][0].$).toEqual({
      "android:name": "android.view.im",
      "android:resource": "@xml/method",
    });
  });

  test("is an ASCII-capable keyboard that supports switching", async () => {
    const document = await readXml("native/android/res/xml/method.xml");
    expect(document["input-method"]).toMatchObject({
      $: { "android:supportsSwitchingToNextInputMethod": "true" },
      subtype: [
        {
          $: {
            "android:imeSubtypeMode": "keyboard",
            "android:isAsciiCapable": "true",
          },
        },
      ],
    });
  });

  test("is compiled from every Kotlin source except the runner and tests", () => {
    const directories = listSourceDirectories("java");
    const paths = listPaths("native/android")
      .filter((path) => path.endsWith(".kt"))
      .map((path) => `native/android/${path}`);
    const compiledPaths = paths.filter((path) =>
      directories.some((directory) => path.startsWith(`${directory}/`)),
    );
    const expectedPaths = paths.filter(
      (path) => !/^native\/android\/(runner|test)\//.test(path),
    );
    expect(compiledPaths).toEqual(expectedPaths);
  });

  test("has its XML resources", () => {
    expect(listSourceDirectories("res")).toEqual(["native/android/res"]);
  });

  test("has the generated resources as assets", () => {
    expect(listPaths("android/app/src/main/assets/keyboard")).toEqual(
      RESOURCE_FILE_NAMES,
    );
  });
});

describe("the app", () => {
  test.each([
    "keyboardSources.gradle",
    "releaseOptimization.gradle",
    "releaseSigning.gradle",
  ])("applies %s", (scriptName) => {
    expect(readText("android/app/build.gradle")).toContain(
      `apply from: "../../scripts/plugins/${scriptName}"`,
    );
  });

  test.each([
    "enableMinifyInReleaseBuilds",
    "enableShrinkResourcesInReleaseBuilds",
  ])("sets %s", (propertyName) => {
    expect(readText("android/gradle.properties")).toContain(
      `android.${propertyName}=true`,
    );
  });

  test("protects Expo's modules from the optimizer", () => {
    expect(readText("android/app/proguard-rules.pro")).toContain(
      "-keep class expo.modules.** { *; }",
    );
  });

  test("requests no permission in release builds", async () => {
    expect(await listPermissions("release")).toEqual([]);
  });

  test("can reach Metro in debug builds", async () => {
    expect(await listPermissions("debug")).toContain(
      "android.permission.INTERNET",
    );
  });

  test("disables backup", async () => {
    const application = await readApplication();
    expect(application.$).toMatchObject({
      "android:allowBackup": "false",
      "android:dataExtractionRules": "@xml/data_extraction_rules",
    });
  });

  test.each(["cloud-backup", "device-transfer"])(
    "excludes its data from %s",
    async (section) => {
      const document = await readXml(
        "native/android/res/xml/data_extraction_rules.xml",
      );
      const expectedRules = [
        "root",
        "file",
        "database",
        "sharedpref",
        "external",
      ].map((domain) => ({ $: { domain, path: "." } }));
      expect(document["data-extraction-rules"][section]).toEqual([
        { exclude: expectedRules },
      ]);
    },
  );

  test("launches without the template's placeholder image", () => {
    expect(
      readText("android/app/src/main/res/values/styles.xml"),
    ).not.toContain("splashscreen_logo");
  });

  test("autolinks the bridge", () => {
    expect(resolveBridge("android").projects).toMatchObject([
      {
        name: "keyboard-bridge",
        modules: [
          { classifier: "app.precisionkeyboard.bridge.KeyboardBridgeModule" },
        ],
      },
    ]);
  });
});
