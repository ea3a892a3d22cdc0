import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import ChangeSheet from "~/containers/ChangeSheet";
import HoursFields from "~/containers/HoursFields";
import useAction from "~/hooks/useAction";

const ICONS = { usual: "restore", none: "bell-ring-outline" };

/** One weekday's hours. `shortcuts` holds, by name, what one tap saves instead. */
export default function DaySheet({ form, title, shortcuts, save }) {
  const { t } = useTranslation();
  const choose = useAction((hours) => {
    form.setOpen(false);
    form.reset();
    return save(hours);
  });

  return (
    <ChangeSheet
      form={form}
      title={title}
      testID="quiet-day"
      after={Object.entries(shortcuts).map(([name, hours]) => (
        <Button
          key={name}
          variant="secondary"
          icon={ICONS[name]}
          label={t(`quiet.week.${name}`)}
          disabled={choose.disabled}
          onPress={() => choose.run(hours)}
          testID={`quiet-day-${name}`}
        />
      ))}
    >
      <HoursFields control={form.control} />
    </ChangeSheet>
  );
}
