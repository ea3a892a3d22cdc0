import { lazy } from "react";

import { onBackOnline, probeServer, useConnection } from "~/stores";

import Undrawn from "./Undrawn";

// Skia is 8 MB of WebAssembly here, and must be running before it is imported.
const Chart = lazy(async () => {
  const webGl = document.createElement("canvas").getContext("webgl2");
  if (!webGl) return { default: Undrawn };
  // A failed download is never tried again, so it waits for the server.
  await probeServer();
  if (!useConnection.getState().online) await new Promise(onBackOnline);
  const { LoadSkiaWeb } =
    await import("@shopify/react-native-skia/lib/module/web/LoadSkiaWeb");
  await LoadSkiaWeb({ locateFile: (file) => `/app/${file}` });
  return import("./Chart");
});

export default function LazyChart(props) {
  const online = useConnection((state) => state.online);
  return online || globalThis.CanvasKit ? <Chart {...props} /> : <Undrawn />;
}
