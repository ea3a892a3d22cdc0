import { DEVICE_KINDS, REACHES } from "@webhook-inbox/contract/enums";

export const REACH_NAMES = {
  silent: "Silent",
  badge: "Badge",
  banner: "Banner",
  breakthrough: "Break through",
};

export function isLouder(reach, other) {
  return REACHES.indexOf(reach) > REACHES.indexOf(other);
}

export function louderOf(reach = "silent", other = "silent") {
  return isLouder(other, reach) ? other : reach;
}

/** Silent goes nowhere, and a badge exists only on a device. */
export function reachesKind(reach, destinationKind) {
  return reach === "badge"
    ? DEVICE_KINDS.includes(destinationKind)
    : reach !== "silent";
}

export function breaksThrough({ reach, critical }, { allowCritical }) {
  return reach === "breakthrough" && (allowCritical || critical);
}

/** Whether `quiet`, a result of `quietState`, holds something this loud. */
export function isHeld(loudness, quiet) {
  return (
    quiet.active &&
    loudness.reach !== "silent" &&
    !breaksThrough(loudness, quiet)
  );
}
