import Inbox from "~/scenes/Inbox";
import Settings from "~/scenes/Settings";
import Sources from "~/scenes/Sources";
import Watches from "~/scenes/Watches";

export default [
  { name: "Inbox", path: "inbox", icon: "inbox", component: Inbox },
  { name: "Sources", path: "sources", icon: "key", component: Sources },
  { name: "Watches", path: "watches", icon: "eye", component: Watches },
  { name: "Settings", path: "settings", icon: "cog", component: Settings },
];
