export * from "./alertPermission";
export * from "./connection";
export * from "./device";
export * from "./feedback";
export * from "./inbox";
export * from "./session";
