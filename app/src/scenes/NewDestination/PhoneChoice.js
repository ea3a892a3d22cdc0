import { useTranslation } from "react-i18next";

import ChoiceRows from "~/components/ChoiceRows";
import Notice from "~/components/Notice";
import RowGroup from "~/components/RowGroup";
import Section from "~/components/Section";
import { DESTINATION_ICONS } from "~/containers/DestinationRow";

/** Which of the signed-in `phones` a new watch is paired with. */
export default function PhoneChoice({ phones, chosen, onChoose }) {
  const { t } = useTranslation();
  if (!chosen)
    return (
      <Notice tone="warning" message={t("destinations.new.watch.noPhone")} />
    );

  const title = t("destinations.new.watch.label");
  return (
    <Section title={title} description={t("destinations.notes.watch")}>
      <RowGroup>
        <ChoiceRows
          label={title}
          options={phones.map(({ deviceToken, target }) => ({
            value: deviceToken,
            icon: DESTINATION_ICONS.phone,
            label: target,
          }))}
          value={chosen.deviceToken}
          onChange={onChoose}
        />
      </RowGroup>
    </Section>
  );
}
