import { useTranslation } from "react-i18next";

import NavRow from "~/components/NavRow";
import useCanEdit from "~/hooks/useCanEdit";
import { saveQuietHours } from "~/hooks/useSettings";

import ChangeSheet from "./ChangeSheet";
import HoursFields, { useHoursForm } from "./HoursFields";

/** Start and end are saved together: half a change could end quiet at night. */
export default function UsualHoursRow({ quietHours: { start, end } }) {
  const { t } = useTranslation();
  const canEdit = useCanEdit();
  const form = useHoursForm({ start, end }, saveQuietHours);

  return (
    <>
      <NavRow
        icon="clock-outline"
        label={t("quiet.hours.label")}
        value={t("quiet.range", { start, end })}
        disabled={!canEdit}
        onPress={() => form.setOpen(true)}
        testID="quiet-hours"
      />
      <ChangeSheet
        form={form}
        title={t("quiet.hours.usual")}
        testID="quiet-hours"
      >
        <HoursFields control={form.control} />
      </ChangeSheet>
    </>
  );
}
