/** Generates the Android and iOS projects as a release does, short of compiling them. */
import { execFile } from "node:child_process";
import {
  cpSync,
  existsSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  readdirSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from "node:fs";
import { tmpdir } from "node:os";
import { dirname, join, resolve } from "node:path";
import { promisify } from "node:util";
import { AndroidConfig } from "expo/config-plugins";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { dependencies, devDependencies } from "../../package.json";
import { PALETTES } from "../../src/theme";

const copy = mkdtempSync(join(tmpdir(), "team-tasks-prebuild-"));
const read = path => readFileSync(join(copy, path), "utf8");
const ships = (name, file) => existsSync(join("node_modules", name, file));
const SERVICE_LIBRARY = "react-native-background-actions";

async function run(script, ...args) {
  const env = { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
  const command = [resolve("node_modules", script), ...args];
  return (await promisify(execFile)(process.execPath, command, { cwd: copy, env })).stdout;
}

async function autolink(command, platform) {
  return JSON.parse(await run("expo/bin/autolinking", command, "--platform", platform, "--json"));
}

beforeAll(async () => {
  for (const path of ["package.json", "app.config.ts", "plugins", "assets"]) {
    cpSync(path, join(copy, path), { recursive: true });
  }
  symlinkSync(resolve("node_modules"), join(copy, "node_modules"));
  await run("expo/bin/cli", "prebuild", "--no-install");
}, 300_000);
afterAll(() => rmSync(copy, { recursive: true }));

test("prebuild adds nothing to what a server installs", () => {
  expect(JSON.parse(read("package.json")).dependencies).toEqual(dependencies);
});

describe("Android", () => {
  let application, permissions;
  beforeAll(async () => {
    const path = join(copy, "android/app/src/main/AndroidManifest.xml");
    const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(path);
    [application] = manifest.application;
    permissions = manifest["uses-permission"]
      .filter(({ $ }) => $["tools:node"] !== "remove")
      .map(({ $ }) => $["android:name"].replace("android.permission.", ""));
  });

  test("the app asks for these permissions and no others", () => {
    expect(permissions.sort()).toEqual([
      "FOREGROUND_SERVICE",
      "FOREGROUND_SERVICE_SPECIAL_USE",
      "INTERNET",
      "READ_EXTERNAL_STORAGE",
      "SCHEDULE_EXACT_ALARM",
      "USE_EXACT_ALARM",
      "VIBRATE",
      "WAKE_LOCK",
      "WRITE_EXTERNAL_STORAGE",
    ]);
  });

  test("the foreground service is the library's class, private, and of a type with no time limit", () => {
    const [{ $, property }] = application.service;
    const source = `android/src/main/java/${$["android:name"].replaceAll(".", "/")}.java`;
    expect(ships(SERVICE_LIBRARY, source)).toBe(true);
    expect($).toMatchObject({
      "android:exported": "false",
      "android:foregroundServiceType": "specialUse",
    });
    expect(property[0].$["android:name"]).toBe("android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE");
  });

  test("the icon that the service asks for by name exists", () => {
    expect(readdirSync(join(copy, "android/app/src/main/res/drawable-xxhdpi"))).toContain(
      "notification_icon.png"
    );
  });

  test("nothing is backed up, and nothing is sent in clear text", () => {
    expect(application.$["android:allowBackup"]).toBe("false");
    expect(application.$["android:usesCleartextTraffic"]).toBeUndefined();
  });

  test("the splash has the colour of the first screen, in light and dark", () => {
    const colours = folder => read(`android/app/src/main/res/${folder}/colors.xml`).toLowerCase();
    expect(colours("values")).toContain(`"splashscreen_background">${PALETTES.light.canvas}`);
    expect(colours("values-night")).toContain(`"splashscreen_background">${PALETTES.dark.canvas}`);
  });

  test("the system neither darkens the theme nor tints the navigation bar", () => {
    const styles = read("android/app/src/main/res/values/styles.xml");
    expect(styles).toMatch(/"android:forceDarkAllowed"[^>]*>false</);
    expect(styles).toMatch(/"android:enforceNavigationBarContrast"[^>]*>false</);
  });
});

describe("iOS", () => {
  const info = () => read("ios/TeamTasks/Info.plist");

  test("the app starts in a scene", () => {
    expect(info()).toMatch(/UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate/);
    expect(read("ios/TeamTasks/AppDelegate.swift")).toContain("ExpoReactNativeFactoryProvider");
  });

  test("the background task may run", () => {
    expect(info()).toMatch(
      /UIBackgroundModes<\/key>\s*<array>(\s*<string>fetch<\/string>)?\s*<string>processing/
    );
    expect(info()).toContain("<string>com.expo.modules.backgroundtask.processing</string>");
  });

  test("each prompt that the app can cause has its reason", () => {
    expect(
      info()
        .match(/(?<=NS)\w+(?=UsageDescription)/g)
        .sort()
    ).toEqual(["Camera", "LocalNetwork", "PhotoLibrary"]);
  });

  test("there is no entitlement, so a free Apple account can sign it", () => {
    expect(read("ios/TeamTasks/TeamTasks.entitlements")).not.toContain("<key>");
  });
});

describe.each(["android", "ios"])("native dependencies on %s", platform => {
  const output = join(copy, "generated", platform);
  let expoModules, libraries;
  beforeAll(async () => {
    [expoModules, libraries] = await Promise.all([
      autolink("resolve", platform === "ios" ? "apple" : platform),
      autolink("react-native-config", platform),
    ]);
  });

  test("each is linked, but for those that only Android has", () => {
    const linked = [
      ...expoModules.modules.map(module => module.packageName),
      ...Object.keys(libraries.dependencies),
    ];
    const native = Object.keys(devDependencies).filter(name => ships(name, "android/build.gradle"));
    expect(native).toContain("expo-notifications");
    expect(native.filter(name => !linked.includes(name))).toEqual(
      platform === "ios" ? ["expo-navigation-bar", "expo-status-bar", SERVICE_LIBRARY] : []
    );
  });

  test("React Native's codegen makes the bindings of each that has a spec", async () => {
    // Codegen takes its list from where a build leaves autolinking's answer.
    const list = join(output, "build/generated/autolinking/autolinking.json");
    mkdirSync(dirname(list), { recursive: true });
    writeFileSync(list, JSON.stringify(libraries));
    const script = "react-native/scripts/generate-codegen-artifacts.js";
    await run(script, "-p", copy, "-t", platform, "-o", output, "--forceOutputPath");

    const specs = Object.values(libraries.dependencies)
      .map(({ root }) => JSON.parse(readFileSync(join(root, "package.json"))).codegenConfig?.name)
      .filter(Boolean);
    const made = readdirSync(output, { recursive: true }).join();
    expect(specs).toContain("rnscreens");
    expect(specs.filter(name => !made.includes(name))).toEqual([]);
  });
});
