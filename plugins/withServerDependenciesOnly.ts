import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { type ConfigPlugin, withFinalizedMod } from "expo/config-plugins";

type Manifest = Record<"dependencies" | "devDependencies", Record<string, string>>;

function dropAppLibraries(projectRoot: string): void {
  const path = join(projectRoot, "package.json");
  const manifest = JSON.parse(readFileSync(path, "utf8")) as Manifest;
  for (const name of Object.keys(manifest.devDependencies)) delete manifest.dependencies[name];
  writeFileSync(path, `${JSON.stringify(manifest, null, 2)}\n`);
}

/** Prebuild copies React Native into `dependencies`, from where a server would install it. */
const withServerDependenciesOnly: ConfigPlugin = config =>
  (["android", "ios"] as const).reduce(
    (changed, platform) =>
      withFinalizedMod(changed, [
        platform,
        finished => {
          dropAppLibraries(finished.modRequest.projectRoot);
          return finished;
        },
      ]),
    config
  );

export default withServerDependenciesOnly;
