// Runs the development server and Expo until either exits. Arguments are passed to `expo start`.
import { spawn, spawnSync } from "node:child_process";
import { createRequire } from "node:module";
import path from "node:path";
import { createInterface } from "node:readline";

const SERVER_DIRECTORY = path.resolve("server");
const SERVER_EXECUTABLE = path.resolve("dist", process.platform === "win32" ? "devserver.exe" : "devserver");
const EXPO_CLI = createRequire(import.meta.url).resolve("expo/bin/cli");
const READY_MESSAGE = "Server ready at";

const INSTRUCTIONS = `
Open the app
  Phone     Scan the QR code below with Expo Go, on the same network as this computer.
  Browser   Press w.

Test logins (the sign-in code is printed here; any other address creates an account)
  demo@example.com        A member with follows, notifications and a calendar
  premium@example.com     A Premium member
  moderator@example.com   A moderator
`;

const children = [];

function stopChildren() {
  children.forEach((child) => child.kill("SIGINT"));
}

/** Starts a process whose exit stops the others. */
function startChild(command, args, options) {
  const child = spawn(command, args, options);
  children.push(child);
  child.once("exit", (exitCode) => {
    process.exitCode ||= exitCode ?? 0;
    stopChildren();
  });
  return child;
}

// `go run` would not forward a signal to the server, so the server is built and started directly.
function buildServer() {
  console.log("Building the server…");
  const buildArgs = ["build", "-o", SERVER_EXECUTABLE, "./dev/devserver"];
  const { error, status } = spawnSync("go", buildArgs, { cwd: SERVER_DIRECTORY, stdio: "inherit" });
  if (error) console.error(`Cannot run go. Install Go and add it to PATH (${error.code}).`);
  if (status !== 0) process.exit(1);
}

// Expo owns the terminal, which its QR code and keyboard shortcuts need.
function startExpo(apiPort) {
  console.log(INSTRUCTIONS);
  startChild(process.execPath, [EXPO_CLI, "start", "dev", ...process.argv.slice(2)], {
    stdio: "inherit",
    env: { ...process.env, EXPO_PUBLIC_API_PORT: apiPort },
  });
}

buildServer();
process.on("SIGINT", stopChildren).on("SIGTERM", stopChildren).on("SIGHUP", stopChildren);

const server = startChild(SERVER_EXECUTABLE, [], { cwd: SERVER_DIRECTORY, stdio: ["ignore", "pipe", "inherit"] });
createInterface({ input: server.stdout }).on("line", (line) => {
  console.log(line);
  if (line.startsWith(READY_MESSAGE)) startExpo(process.env.LISTEN_ADDRESS?.split(":").at(-1));
});
