import { useNavigation, useRoute } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import IconButton from "~/components/IconButton";
import useCanEdit from "~/hooks/useCanEdit";

export default function EditButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id } = useRoute().params;

  return (
    <IconButton
      icon="pencil-outline"
      tone="onHeader"
      label={t("watches.edit.title")}
      disabled={!useCanEdit()}
      onPress={() => navigation.push("WatchEdit", { id })}
      testID="watch-edit"
    />
  );
}
