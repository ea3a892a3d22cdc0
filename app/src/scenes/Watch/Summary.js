import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Card from "~/components/Card";
import IconButton from "~/components/IconButton";
import LastValue from "~/containers/watches/LastValue";
import WatchHeading from "~/containers/watches/WatchHeading";
import WatchStatus from "~/containers/watches/WatchStatus";
import useCanEdit from "~/hooks/useCanEdit";

const HEADLINE_MAX_CHARS = 24;

export default function Summary({ watch }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Card testID="watch-summary">
      <WatchHeading watch={watch}>
        <IconButton
          icon="pencil-outline"
          label={t("watches.edit.title")}
          disabled={!useCanEdit()}
          onPress={() => navigation.push("WatchEdit", { id: watch.id })}
          testID="watch-edit"
        />
      </WatchHeading>
      <LastValue
        watch={watch}
        variant={
          watch.lastValue?.length > HEADLINE_MAX_CHARS ? "body" : "title"
        }
        selectable
      />
      <WatchStatus watch={watch} />
    </Card>
  );
}
