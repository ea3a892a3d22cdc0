export * from "./alerts.js";
export * from "./app.js";
export { eventually } from "../../server/testing/eventually.js";
export * from "./inbox.js";
export * from "./server.js";
