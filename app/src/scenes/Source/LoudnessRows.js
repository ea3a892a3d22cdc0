import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import NavRow from "~/components/NavRow";
import ReachPicker from "~/components/ReachPicker";
import RowGroup from "~/components/RowGroup";
import DestinationPicker from "~/containers/DestinationPicker";
import MuteRow from "~/containers/MuteRow";
import useAction from "~/hooks/useAction";

export default function LoudnessRows({ source, save }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const change = useAction(save);

  return (
    <RowGroup>
      <ReachPicker
        value={source.reach}
        disabled={change.disabled}
        onChange={(reach) => change.run({ reach })}
        testID="source-reach"
      />
      <DestinationPicker
        value={source.destinationIds}
        nullLabel={t("sources.everyDestination")}
        disabled={change.disabled}
        onChange={(destinationIds) => change.run({ destinationIds })}
      />
      <NavRow
        icon="format-list-numbered"
        label={t("sources.rules.title")}
        value={t("sources.rules.count", { count: source.rules.length })}
        description={t("sources.rules.meaning")}
        onPress={() => navigation.push("Rules", { id: source.id })}
        testID="source-rules"
      />
      <MuteRow source={source} save={save} />
    </RowGroup>
  );
}
