export * from "./app.js";
export { eventually } from "./eventually.js";
export * from "./server.js";
