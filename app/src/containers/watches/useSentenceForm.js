import { newWatch } from "@webhook-inbox/contract/schemas/watches";
import { useTranslation } from "react-i18next";

import useSchemaForm from "~/hooks/useSchemaForm";
import { showMessage } from "~/stores";

// The server never gives a header's value back; an empty one keeps it.
const fieldsOf = (watch) => ({
  sentence: watch?.sentence ?? "",
  headerName: watch?.headerName ?? "",
  headerValue: "",
});

/** The sentence and header of `watch`, or of a new one. `send` gives the watch. */
export default function useSentenceForm(watch, send) {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: newWatch,
    values: fieldsOf(watch),
    messages: {
      headerName: t("watches.header.badName"),
      headerValue: t("watches.header.badValue"),
    },
    toBody: (values) => ({ ...values, sentence: values.sentence.trim() }),
    async onSubmit(body) {
      const saved = await send(body);
      form.reset(fieldsOf(saved));
      if (body.headerName.trim() && !saved.headerName)
        showMessage(t("watches.header.dropped"));
    },
  });
  return form;
}
