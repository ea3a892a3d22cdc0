import { useTranslation } from "react-i18next";

import Row from "~/components/Row";
import RowGroup from "~/components/RowGroup";
import Section from "~/components/Section";
import { KIND_ICONS } from "~/containers/watches/looks";
import { askToConfirm } from "~/stores";

const EXAMPLE_ICONS = {
  appears: KIND_ICONS.page_text,
  disappears: "text-box-remove-outline",
  part: KIND_ICONS.page_part,
  stock: "package-variant-closed",
  any: KIND_ICONS.page_any,
  number: KIND_ICONS.number_threshold,
  status: KIND_ICONS.http_status,
  json: KIND_ICONS.json_threshold,
  feed: KIND_ICONS.feed,
  releases: KIND_ICONS.releases,
};

/** Openings of sentences. Each ends where the address goes, and keeps one already typed. */
export default function Examples({ form }) {
  const { t } = useTranslation();
  const examples = Object.entries(EXAMPLE_ICONS).map(([name, icon]) => ({
    name,
    icon,
    ...t(`watches.examples.${name}`, { returnObjects: true }),
  }));

  async function start(opening) {
    const typed = form.getValues("sentence");
    const earlier = examples.find((each) => typed.startsWith(each.opening));
    const rest = typed.slice(earlier?.opening.length).trim();
    const isOwnWords = /\s/.test(rest);
    const question = t("watches.examples.replace", { returnObjects: true });
    if (isOwnWords && !(await askToConfirm(question))) return;
    form.setValue("sentence", `${opening} ${isOwnWords ? "" : rest}`, {
      shouldDirty: true,
      shouldValidate: true,
    });
    form.setFocus("sentence");
  }

  return (
    <Section
      title={t("watches.examples.title")}
      description={t("watches.examples.intro")}
    >
      <RowGroup>
        {examples.map(({ name, icon, label, opening }) => (
          <Row
            key={name}
            icon={icon}
            label={label}
            description={`${opening}…`}
            disabled={form.busy}
            onPress={() => start(opening)}
            testID={`watch-example-${name}`}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
