import { lazy } from "react";

import Undrawn from "./Undrawn";

// Skia is 8 MB of WebAssembly here, and must be running before it is imported.
export default lazy(async () => {
  const webGl = document.createElement("canvas").getContext("webgl2");
  if (!webGl) return { default: Undrawn };
  const { LoadSkiaWeb } =
    await import("@shopify/react-native-skia/lib/module/web/LoadSkiaWeb");
  await LoadSkiaWeb({ locateFile: (file) => `/app/${file}` });
  return import("./Chart");
});
