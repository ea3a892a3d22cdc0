import Notification from "~/scenes/Notification";

export default [
  {
    name: "Notification",
    path: "notifications/:id",
    title: "inbox.detail.title",
    component: Notification,
  },
];
