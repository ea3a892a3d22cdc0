import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import NavRow from "~/components/NavRow";
import RowGroup from "~/components/RowGroup";
import useCanEdit from "~/hooks/useCanEdit";
import useSource from "~/hooks/useSource";

import MuteRow from "./MuteRow";
import { KIND_ICONS } from "./SourceHeading";

function Actions({ id, cardId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canEdit = useCanEdit();
  const { data: source, save } = useSource(id);
  if (!source) return null;

  return (
    <RowGroup>
      <MuteRow source={source} save={save} />
      <NavRow
        icon="playlist-plus"
        label={t("sources.rule.fromCard")}
        disabled={!canEdit}
        onPress={() => navigation.push("NewRule", { id, cardId })}
        testID="source-rule-from-card"
      />
      <NavRow
        icon={KIND_ICONS[source.kind]}
        label={t("sources.open")}
        onPress={() => navigation.push("Source", { id })}
        testID="source-open"
      />
    </RowGroup>
  );
}

/** What can be done about the source that sent `card`, while it exists. */
export default function SourceActions({ card }) {
  return card.sourceId ? <Actions id={card.sourceId} cardId={card.id} /> : null;
}
