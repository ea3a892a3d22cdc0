import Destination from "~/scenes/Destination";
import NewDestination from "~/scenes/NewDestination";

export default [
  {
    name: "NewDestination",
    path: "destinations/new",
    title: "destinations.new.title",
    component: NewDestination,
  },
  {
    name: "Destination",
    path: "destinations/:id",
    title: "destinations.detail.title",
    component: Destination,
  },
];
