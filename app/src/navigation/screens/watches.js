import NewWatch from "~/scenes/NewWatch";
import Watch from "~/scenes/Watch";
import EditButton from "~/scenes/Watch/EditButton";
import WatchEdit from "~/scenes/WatchEdit";
import WatchHistory from "~/scenes/WatchHistory";

export default [
  {
    name: "NewWatch",
    path: "watches/new",
    title: "watches.new.title",
    component: NewWatch,
  },
  {
    name: "Watch",
    path: "watches/:id",
    title: "watches.title",
    component: Watch,
    options: { headerRight: () => <EditButton /> },
  },
  {
    name: "WatchEdit",
    path: "watches/:id/edit",
    title: "watches.edit.title",
    component: WatchEdit,
  },
  {
    name: "WatchHistory",
    path: "watches/:id/history",
    title: "watches.history.title",
    component: WatchHistory,
  },
];
