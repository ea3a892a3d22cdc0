import { REACHES } from "@webhook-inbox/contract/enums";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import NavRow from "./NavRow";
import PickerSheet from "./PickerSheet";
import { REACH_LOOKS } from "./ReachIcon";

/** A row that opens the four reaches, after any `extraOptions`, in a sheet. */
export default function ReachPicker({
  value,
  onChange,
  extraOptions = [],
  disabled,
  testID = "reach",
}) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const options = [
    ...extraOptions,
    ...REACHES.map((reach) => ({
      value: reach,
      label: t(`common.reach.${reach}`),
      description: t(`common.reachMeaning.${reach}`),
      ...REACH_LOOKS[reach],
    })),
  ];
  const chosen = options.find((option) => option.value === value);

  return (
    <>
      <NavRow
        {...chosen}
        label={t("common.reach.label")}
        value={chosen.label}
        disabled={disabled}
        onPress={() => setOpen(true)}
        testID={testID}
      />
      <PickerSheet
        visible={open}
        title={t("common.reach.label")}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setOpen(false)}
        testID={testID}
      />
    </>
  );
}
