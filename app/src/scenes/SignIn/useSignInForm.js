import { useState } from "react";
import { useTranslation } from "react-i18next";

import Notice from "~/components/Notice";
import useSchemaForm from "~/hooks/useSchemaForm";

/** `useSchemaForm`, with a `failureNotice` that offers to try again. */
export default function useSignInForm({ onSubmit, ...options }) {
  const { t } = useTranslation();
  const [failure, setFailure] = useState(null);
  const form = useSchemaForm({
    ...options,
    onSubmit(body) {
      setFailure(null);
      return onSubmit(body);
    },
    onFailure: setFailure,
  });

  return {
    ...form,
    failureNotice: failure && (
      <Notice
        icon="alert-circle-outline"
        tone="error"
        message={failure.message}
        action={{
          label: t("common.retry"),
          onPress: form.submit,
          testID: "sign-in-retry",
        }}
        testID="sign-in-failure"
      />
    ),
  };
}
