import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Notice from "~/components/Notice";
import Sheet from "~/components/Sheet";
import useSchemaForm from "~/hooks/useSchemaForm";

/**
 * A form that lives outside its sheet, so that what was typed is still there
 * after the sheet was swiped away.
 */
export function useChangeForm({ onSubmit, ...options }) {
  const [open, setOpen] = useState(false);
  const form = useSchemaForm({
    ...options,
    async onSubmit(body) {
      await onSubmit(body);
      setOpen(false);
    },
    // The sheet would cover the usual message bar.
    onFailure: ({ message }) => form.setError("root", { message }),
  });
  return { ...form, open, setOpen, failure: form.formState.errors.root };
}

export default function ChangeSheet({ form, title, children, after, testID }) {
  const { t } = useTranslation();
  return (
    <Sheet
      visible={form.open}
      title={title}
      onClose={() => form.setOpen(false)}
    >
      {children}
      {form.failure && (
        <Notice
          icon="alert-circle-outline"
          tone="error"
          message={form.failure.message}
        />
      )}
      <Button
        label={t("common.save")}
        icon="check"
        busy={form.busy}
        disabled={form.disabled}
        onPress={form.submit}
        testID={`${testID}-save`}
      />
      {after}
    </Sheet>
  );
}
