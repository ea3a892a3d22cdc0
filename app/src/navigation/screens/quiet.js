import Digest from "~/scenes/Digest";
import Digests from "~/scenes/Digests";
import QuietHours from "~/scenes/QuietHours";
import TimeZone from "~/scenes/TimeZone";

export default [
  {
    name: "QuietHours",
    path: "quiet-hours",
    title: "quiet.week.title",
    component: QuietHours,
  },
  {
    name: "TimeZone",
    path: "time-zone",
    title: "quiet.zone.label",
    component: TimeZone,
  },
  {
    name: "Digests",
    path: "digests",
    title: "quiet.digests.title",
    component: Digests,
  },
  {
    name: "Digest",
    path: "digests/:id",
    title: "quiet.digest.title",
    component: Digest,
  },
];
