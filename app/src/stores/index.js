export * from "./connection";
export * from "./device";
export * from "./feedback";
export * from "./session";
