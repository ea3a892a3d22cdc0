import { useState } from "react";

import NavRow from "./NavRow";
import PickerSheet from "./PickerSheet";

/** A row that shows the chosen one of `options` and opens them in a sheet. */
export default function PickerRow({ icon, label, disabled, ...choices }) {
  const [open, setOpen] = useState(false);
  const { options, value, testID } = choices;

  return (
    <>
      <NavRow
        icon={icon}
        label={label}
        value={options.find((option) => option.value === value)?.label ?? value}
        disabled={disabled}
        onPress={() => setOpen(true)}
        testID={testID}
      />
      <PickerSheet
        visible={open}
        title={label}
        onClose={() => setOpen(false)}
        {...choices}
      />
    </>
  );
}
