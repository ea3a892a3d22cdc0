import { useState } from "react";
import { useTranslation } from "react-i18next";

import IconButton from "~/components/IconButton";
import QuietSheet from "~/containers/QuietSheet";

export default function QuietButton() {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="weather-night"
        tone="onHeader"
        label={t("quiet.now.open")}
        onPress={() => setOpen(true)}
        testID="inbox-quiet"
      />
      <QuietSheet visible={open} onClose={() => setOpen(false)} />
    </>
  );
}
