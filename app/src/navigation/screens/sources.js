import NewSource from "~/scenes/NewSource";

export default [
  {
    name: "NewSource",
    path: "sources/new",
    title: "sources.new.title",
    component: NewSource,
  },
];
