// Builds what ships, and fails when it is too large, lacks the billing module or holds code from a dev/ directory.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { readFileSync, statSync } from "node:fs";
import path from "node:path";

const OUTPUT_DIRECTORY = "dist/release";
const PLATFORMS = ["ios", "android"];
const MAX_BUNDLE_BYTES = 6_500_000;

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, "utf8"));
}

function isDevelopmentPath(sourcePath) {
  return !sourcePath.includes("node_modules/") && sourcePath.split("/").includes("dev");
}

function exportBundles() {
  const platformArguments = PLATFORMS.flatMap((platform) => ["--platform", platform]);
  execFileSync("npx", ["expo", "export", ...platformArguments, "--source-maps", "--output-dir", OUTPUT_DIRECTORY], {
    stdio: "inherit",
    env: { EXPO_PUBLIC_API_URL: "https://api.example.com", ...process.env },
  });
  return readJson(path.join(OUTPUT_DIRECTORY, "metadata.json")).fileMetadata;
}

function checkBundle(platform, bundlePath) {
  const byteCount = statSync(bundlePath).size;
  const { sources } = readJson(`${bundlePath}.map`);

  assert.equal(path.extname(bundlePath), ".hbc", `The ${platform} bundle is not Hermes bytecode`);
  assert.ok(byteCount <= MAX_BUNDLE_BYTES, `The ${platform} bundle has ${byteCount} bytes, over ${MAX_BUNDLE_BYTES}`);
  assert.ok(sources.includes("/App.js"), `The ${platform} source map does not list /App.js`);
  assert.deepEqual(sources.filter(isDevelopmentPath), [], `The ${platform} bundle holds modules from dev/`);
  console.log(`${platform}: ${byteCount} bytes, ${sources.length} modules, none from dev/`);
}

function checkServer() {
  const template = "{{if and .Module .Module.Main}}{{.ImportPath}}{{end}}";
  const output = execFileSync("go", ["-C", "server", "list", "-deps", "-f", template, "./cmd/server"]);
  const packages = output.toString().trim().split(/\s+/);

  assert.deepEqual(packages.filter(isDevelopmentPath), [], "cmd/server imports packages from dev/");
  console.log(`cmd/server: ${packages.length} packages, none from dev/`);
}

function checkBillingModule(platform) {
  const output = execFileSync("npx", ["expo-modules-autolinking", "resolve", "--platform", platform, "--json"]);
  const moduleNames = JSON.parse(output).modules.map((module) => module.packageName);

  assert.ok(moduleNames.includes("store-billing"), `Autolinking does not resolve store-billing for ${platform}`);
  console.log(`${platform}: store-billing is linked`);
}

const bundles = exportBundles();
for (const platform of PLATFORMS) {
  checkBundle(platform, path.join(OUTPUT_DIRECTORY, bundles[platform].bundle));
}
checkBillingModule("apple");
checkBillingModule("android");
checkServer();
