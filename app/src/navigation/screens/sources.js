import NewSource from "~/scenes/NewSource";
import Rule from "~/scenes/Rule";
import Rules from "~/scenes/Rules";
import Source from "~/scenes/Source";
import SourceActivity from "~/scenes/SourceActivity";
import SourceKey from "~/scenes/SourceKey";

export default [
  {
    name: "NewSource",
    path: "sources/new",
    title: "sources.new.title",
    component: NewSource,
  },
  {
    name: "Source",
    path: "sources/:id",
    title: "sources.title",
    component: Source,
  },
  {
    name: "SourceKey",
    path: "sources/:id/key",
    title: "sources.rotate.title",
    component: SourceKey,
  },
  {
    name: "SourceActivity",
    path: "sources/:id/activity",
    title: "sources.activity.title",
    component: SourceActivity,
  },
  {
    name: "Rules",
    path: "sources/:id/rules",
    title: "sources.rules.title",
    component: Rules,
  },
  {
    name: "NewRule",
    path: "sources/:id/rules/new",
    title: "sources.rule.newTitle",
    component: Rule,
  },
  {
    name: "Rule",
    path: "sources/:id/rules/:number",
    title: "sources.rule.title",
    component: Rule,
  },
];
