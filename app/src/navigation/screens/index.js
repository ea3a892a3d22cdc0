import account from "./account";
import destinations from "./destinations";
import inbox from "./inbox";
import quiet from "./quiet";
import sources from "./sources";
import watches from "./watches";

/** Each is `{name, path, title, component, options?}`; `title` is a catalogue key. */
export default [
  ...inbox,
  ...sources,
  ...watches,
  ...quiet,
  ...destinations,
  ...account,
];
