import { SOURCE_KINDS } from "@webhook-inbox/contract/enums";
import { newSource } from "@webhook-inbox/contract/schemas/sources";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import ChoiceRows from "~/components/ChoiceRows";
import Page from "~/components/Page";
import ReachPicker from "~/components/ReachPicker";
import RowGroup from "~/components/RowGroup";
import Section from "~/components/Section";
import TextField from "~/components/TextField";
import { KIND_ICONS } from "~/containers/SourceHeading";
import useLeaveGuard from "~/hooks/useLeaveGuard";
import useSchemaForm from "~/hooks/useSchemaForm";
import api from "~/network/api";

export default function SourceForm({ onCreated }) {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: newSource,
    defaultValues: { name: "", kind: "token", reach: "banner" },
    toBody: (values) => ({ ...values, name: values.name.trim() }),
    onSubmit: async (body) => onCreated(await api.post("/sources", body)),
  });
  useLeaveGuard(form.dirty);

  return (
    <Page testID="new-source">
      <TextField
        control={form.control}
        name="name"
        label={t("sources.name.label")}
        hint={t("sources.name.hint")}
        testID="source-name"
      />
      <Section title={t("sources.new.kind")}>
        <RowGroup>
          <ChoiceRows
            label={t("sources.new.kind")}
            options={SOURCE_KINDS.map((kind) => ({
              value: kind,
              icon: KIND_ICONS[kind],
              label: t(`sources.kind.${kind}`),
              description: t(`sources.kindMeaning.${kind}`),
            }))}
            value={form.watch("kind")}
            onChange={(kind) => form.setValue("kind", kind)}
            testID="source-kind"
          />
        </RowGroup>
      </Section>
      <Section title={t("sources.new.reach")}>
        <RowGroup>
          <ReachPicker
            value={form.watch("reach")}
            onChange={(reach) => form.setValue("reach", reach)}
            testID="source-reach"
          />
        </RowGroup>
      </Section>
      <Button
        label={t("sources.new.create")}
        icon="key-plus"
        busy={form.busy}
        disabled={form.disabled}
        onPress={form.submit}
        testID="source-create"
      />
    </Page>
  );
}
