import { basename, join } from "node:path";

import { IOSConfig } from "expo/config-plugins";

import {
  resolveBridge,
  RESOURCE_FILE_NAMES,
  setUpGeneratedProject,
} from "./projectsFixture";

const APP = "PrecisionKeyboard";
const EXTENSION = "KeyboardExtension";
const APP_GROUP = "group.app.precisionkeyboard";
const EXTENSION_DIRECTORY = "native/ios/Keyboard";
const SHARED_DIRECTORY = "native/bridge/ios/Shared";

const { listPaths, readText, resolvePath } = setUpGeneratedProject("ios");

let project;
beforeAll(() => {
  project = IOSConfig.XcodeUtils.getPbxproj(resolvePath("."));
});

const getTarget = (name) =>
  IOSConfig.Target.findNativeTargetByName(project, name)[1];

/** Returns the objects of class `isa` among `references`. */
const resolveObjects = (isa, references) =>
  references.flatMap(
    ({ value }) => project.hash.project.objects[isa][value] ?? [],
  );

const listBuildPhasePaths = (targetName, isa) => {
  const [phase] = resolveObjects(isa, getTarget(targetName).buildPhases);
  return resolveObjects("PBXBuildFile", phase.files)
    .map(({ fileRef }) => project.pbxFileReferenceSection()[fileRef].path)
    .map(IOSConfig.XcodeUtils.unquote);
};

const getReleaseSettings = (targetName) =>
  IOSConfig.Target.getXCBuildConfigurationFromPbxproj(project, {
    targetName,
    buildConfiguration: "Release",
  }).buildSettings;

/** Returns the XML without the whitespace between its elements. */
const readPropertyList = (path) => readText(path).replace(/>\s+</g, "><");

describe("the app", () => {
  test("declares a scene delegate", () => {
    expect(readPropertyList(`ios/${APP}/Info.plist`)).toContain(
      "<key>UISceneDelegateClassName</key><string>EXExpoAppSceneDelegate</string>",
    );
  });

  test("leaves the creation of its window to the scene delegate", () => {
    expect(readText(`ios/${APP}/AppDelegate.swift`)).not.toContain("UIWindow(");
  });
});

describe("the keyboard extension", () => {
  test("is built as a dependency of the app", () => {
    const [dependency] = resolveObjects(
      "PBXTargetDependency",
      getTarget(APP).dependencies,
    );
    expect(dependency.target_comment).toBe(EXTENSION);
  });

  test("is embedded in the app", () => {
    expect(listBuildPhasePaths(APP, "PBXCopyFilesBuildPhase")).toEqual([
      "KeyboardExtension.appex",
    ]);
  });

  test("has the product's name and identifier", () => {
    expect(getReleaseSettings(EXTENSION)).toMatchObject({
      INFOPLIST_KEY_CFBundleDisplayName: '"Precision Keyboard"',
      PRODUCT_BUNDLE_IDENTIFIER: "app.precisionkeyboard.keyboard",
    });
  });

  test("supports the same iOS versions as the app", () => {
    expect(getReleaseSettings(EXTENSION).IPHONEOS_DEPLOYMENT_TARGET).toBe(
      getReleaseSettings(APP).IPHONEOS_DEPLOYMENT_TARGET,
    );
  });

  test.each([
    [
      "NSExtensionPointIdentifier",
      "<string>com.apple.keyboard-service</string>",
    ],
    [
      "NSExtensionPrincipalClass",
      "<string>$(PRODUCT_MODULE_NAME).KeyboardViewController</string>",
    ],
    ["RequestsOpenAccess", "<true/>"],
    ["IsASCIICapable", "<true/>"],
    ["PrimaryLanguage", "<string>mul</string>"],
  ])("declares %s as %s", (key, expectedValue) => {
    const path = join("ios", getReleaseSettings(EXTENSION).INFOPLIST_FILE);
    expect(readPropertyList(path)).toContain(
      `<key>${key}</key>${expectedValue}`,
    );
  });

  test("defines its principal class as an input view controller", () => {
    const [, className] = readPropertyList(
      `${EXTENSION_DIRECTORY}/Info.plist`,
    ).match(/<key>NSExtensionPrincipalClass<\/key><string>[^.]+\.(\w+)</);
    const sources = listPaths(EXTENSION_DIRECTORY)
      .filter((path) => path.endsWith(".swift"))
      .map((path) => readText(`${EXTENSION_DIRECTORY}/${path}`));
    expect(sources.join("\n")).toContain(
      `class ${className}: UIInputViewController`,
    );
  });

  test("is compiled in Swift 5 mode, like the replay runner", () => {
    expect(Number(getReleaseSettings(EXTENSION).SWIFT_VERSION)).toBe(5);
  });

  test("is optimized as one module", () => {
    expect(getReleaseSettings(EXTENSION).SWIFT_COMPILATION_MODE).toBe(
      "wholemodule",
    );
  });

  test("links no pods, and so no React Native", () => {
    expect(readText("ios/Podfile")).not.toContain(EXTENSION);
  });
});

describe("the keyboard extension's files", () => {
  const getSynchronizedGroup = () =>
    resolveObjects(
      "PBXFileSystemSynchronizedRootGroup",
      getTarget(EXTENSION).fileSystemSynchronizedGroups,
    )[0];

  test("are synchronized with its directory", () => {
    const parentGroup = project.pbxGroupByName("expo:targets");
    expect(join("ios", parentGroup.path, getSynchronizedGroup().path)).toBe(
      EXTENSION_DIRECTORY,
    );
  });

  test("exclude only the target's configuration", () => {
    const excludedPaths = resolveObjects(
      "PBXFileSystemSynchronizedBuildFileExceptionSet",
      getSynchronizedGroup().exceptions,
    )
      .flatMap((exceptionSet) => exceptionSet.membershipExceptions)
      .map(IOSConfig.XcodeUtils.unquote);
    expect(excludedPaths).toEqual(["Info.plist", "expo-target.config.js"]);
  });

  test("include the generated resources", () => {
    expect(listPaths(`${EXTENSION_DIRECTORY}/Generated`)).toEqual(
      RESOURCE_FILE_NAMES,
    );
  });

  test("include the bridge's shared sources", () => {
    const expectedPaths = listPaths(SHARED_DIRECTORY)
      .filter((path) => path.endsWith(".swift"))
      .map((path) => `../${SHARED_DIRECTORY}/${path}`);
    expect(
      listBuildPhasePaths(EXTENSION, "PBXSourcesBuildPhase").sort(),
    ).toEqual(expectedPaths);
  });

  test("have unique names, as a Swift module requires", () => {
    const fileNames = [EXTENSION_DIRECTORY, SHARED_DIRECTORY]
      .flatMap(listPaths)
      .filter((path) => path.endsWith(".swift"))
      .map((path) => basename(path));
    expect(fileNames).toEqual([...new Set(fileNames)]);
  });
});

test.each([APP, EXTENSION])(
  "%s has the app group entitlement",
  (targetName) => {
    const path = join(
      "ios",
      getReleaseSettings(targetName).CODE_SIGN_ENTITLEMENTS,
    );
    expect(readPropertyList(path)).toContain(
      `<key>com.apple.security.application-groups</key><array><string>${APP_GROUP}</string></array>`,
    );
  },
);

describe.each([`ios/${APP}`, EXTENSION_DIRECTORY])(
  "the privacy manifest in %s",
  (directory) => {
    const readManifest = () =>
      readPropertyList(`${directory}/PrivacyInfo.xcprivacy`);

    test("declares no collected data", () => {
      expect(readManifest()).toContain(
        "<key>NSPrivacyCollectedDataTypes</key><array/>",
      );
    });

    test("gives the reasons for using user defaults", () => {
      expect(readManifest()).toContain(
        "<string>1C8F.1</string><string>CA92.1</string>",
      );
    });
  },
);

describe("the bridge", () => {
  test("is autolinked", () => {
    expect(resolveBridge("apple")).toMatchObject({
      pods: [{ podName: "KeyboardBridge" }],
      modules: [{ class: "KeyboardBridgeModule" }],
    });
  });

  test("opens the app group that the targets are entitled to", () => {
    expect(readText(`${SHARED_DIRECTORY}/Identifiers.swift`)).toContain(
      `"${APP_GROUP}"`,
    );
  });

  test("looks up the extension by its bundle identifier", () => {
    const identifier = getReleaseSettings(EXTENSION).PRODUCT_BUNDLE_IDENTIFIER;
    expect(readText(`${SHARED_DIRECTORY}/Identifiers.swift`)).toContain(
      `"${identifier}"`,
    );
  });
});
