import { sourceChange } from "@webhook-inbox/contract/schemas/sources";
import { useTranslation } from "react-i18next";

import Card from "~/components/Card";
import IconButton from "~/components/IconButton";
import TextField from "~/components/TextField";
import ChangeSheet, { useChangeForm } from "~/containers/ChangeSheet";
import SourceHeading from "~/containers/SourceHeading";

export default function NameCard({ source, save }) {
  const { t } = useTranslation();
  const form = useChangeForm({
    schema: sourceChange,
    values: { name: source.name },
    toBody: ({ name }) => ({ name: name.trim() }),
    onSubmit: save,
  });

  return (
    <Card testID="source-heading">
      <SourceHeading source={source}>
        <IconButton
          icon="pencil-outline"
          label={t("sources.name.rename")}
          disabled={form.disabled}
          onPress={() => form.setOpen(true)}
          testID="source-rename"
        />
      </SourceHeading>
      <ChangeSheet
        form={form}
        title={t("sources.name.rename")}
        testID="source-name"
      >
        <TextField
          control={form.control}
          name="name"
          label={t("sources.name.label")}
          onSubmitEditing={form.submit}
          testID="source-name"
        />
      </ChangeSheet>
    </Card>
  );
}
