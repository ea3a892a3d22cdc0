const ReactNativeEnvironment = require("@react-native/jest-preset/jest/react-native-env");
const startCanvasKit = require("canvaskit-wasm/bin/full/canvaskit");

let canvasKit;

/** Skia's own mock draws with the CanvasKit that it finds in a global. */
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await (canvasKit ??= startCanvasKit());
  }
};
