import { useController } from "react-hook-form";

import TextBox from "./TextBox";

/** A `TextBox` bound to the field `name` of a form's `control`. */
export default function TextField({ control, name, ...props }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextBox
      ref={field.ref}
      value={String(field.value ?? "")}
      onChangeText={field.onChange}
      // Passing through a field without typing is not yet a mistake.
      onBlur={() => fieldState.isDirty && field.onBlur()}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
