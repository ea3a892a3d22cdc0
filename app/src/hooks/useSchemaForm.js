import { get, useForm } from "react-hook-form";

import { refreshServerData } from "~/network/serverCache";
import { showFailure } from "~/stores";

import schemaResolver from "./schemaResolver";
import useCanEdit from "./useCanEdit";

/**
 * react-hook-form's `useForm`, checked against a route's body `schema`.
 * `toBody` turns the fields into the request body that `onSubmit` is given;
 * `messages` replaces a field's error sentence. A server error goes beside the
 * field that it names, and otherwise to `onFailure`.
 */
export default function useSchemaForm({
  schema,
  toBody,
  messages,
  onSubmit,
  onFailure = showFailure,
  ...formOptions
}) {
  const canEdit = useCanEdit();
  const form = useForm({
    mode: "onTouched",
    resolver: schemaResolver({ schema, toBody, messages }),
    ...formOptions,
  });
  const { isSubmitting: busy, isDirty: dirty } = form.formState;

  const checkAndSend = form.handleSubmit(async (body) => {
    try {
      await onSubmit(body);
      refreshServerData();
    } catch (error) {
      if (get(form.getValues(), error.field) === undefined) onFailure(error);
      else
        form.setError(
          error.field,
          { message: error.message },
          { shouldFocus: true },
        );
    }
  });

  return {
    ...form,
    busy,
    dirty,
    disabled: busy || !canEdit,
    // The keyboard's Enter works even while the button is disabled.
    submit: () => (busy ? undefined : checkAndSend()),
  };
}
