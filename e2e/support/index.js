export * from "./app.js";
export { eventually } from "../../server/testing/eventually.js";
export * from "./server.js";
