import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";

const SHOWN = 3;

/** The first of a list of `children`, with a button for the rest. */
export default function FirstFew({ children, testID }) {
  const { t } = useTranslation();
  const [whole, setWhole] = useState(false);
  const count = whole ? 0 : children.length - SHOWN;

  return (
    <>
      {whole ? children : children.slice(0, SHOWN)}
      {count > 0 && (
        <Button
          variant="text"
          icon="unfold-more-horizontal"
          label={t("watches.check.more", { count })}
          onPress={() => setWhole(true)}
          testID={testID}
        />
      )}
    </>
  );
}
