// On a phone Skia is part of the app, so there is nothing to wait for.
export { default } from "./Chart";
