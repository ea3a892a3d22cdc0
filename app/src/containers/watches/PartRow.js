import { useTranslation } from "react-i18next";

import PickerRow from "~/components/PickerRow";

import { partChoice } from "./choices";
import { KIND_ICONS } from "./looks";

/** Offers the other parts of a page that the watch could follow. */
export default function PartRow({ watch, disabled, onChange }) {
  const { t } = useTranslation();
  return (
    <PickerRow
      {...partChoice(watch)}
      icon={KIND_ICONS.page_part}
      label={t("watches.part.label")}
      disabled={disabled}
      onChange={(selector) => onChange({ selector })}
      testID="watch-part"
    />
  );
}
