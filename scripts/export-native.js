// Bundles the JavaScript for iOS and Android, which catches imports that only
// the web accepts. Hermes's bytecode compiler has no build for Linux on Arm.
import { fileURLToPath } from "node:url";

import { run } from "./run.js";

run(
  "npx expo export --platform ios --platform android --no-bytecode --output-dir dist-native",
  {
    cwd: fileURLToPath(new URL("../app", import.meta.url)),
    env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  },
);
