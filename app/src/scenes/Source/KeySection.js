import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import NavRow from "~/components/NavRow";
import Pill from "~/components/Pill";
import Row from "~/components/Row";
import RowGroup from "~/components/RowGroup";
import Section from "~/components/Section";
import useAction from "~/hooks/useAction";
import { sourcePath } from "~/hooks/useSource";
import api from "~/network/api";

import OldKeyRow from "./OldKeyRow";
import SigningRow from "./SigningRow";

export default function KeySection({ source, save }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, revoked } = source;
  const revoke = useAction(() => api.post(`${sourcePath(id)}/revoke`), {
    confirm: {
      ...t("sources.revoke.confirm", { returnObjects: true }),
      destructive: true,
    },
    done: t("sources.revoke.done"),
  });

  return (
    <Section title={t("sources.key.title")}>
      <RowGroup>
        <Row
          icon="key-outline"
          label={`${source.keyPrefix}…`}
          testID="source-key-prefix"
        >
          <Pill
            label={t(revoked ? "sources.key.revoked" : "sources.key.active")}
            tone={revoked ? "error" : "success"}
          />
        </Row>
        {source.oldKey && <OldKeyRow {...source.oldKey} />}
        {source.kind === "webhook" && (
          <SigningRow signed={source.signed} save={save} />
        )}
        <NavRow
          icon="key-change"
          label={t("sources.rotate.title")}
          description={t("sources.rotate.meaning")}
          disabled={revoke.disabled}
          onPress={() => navigation.push("SourceKey", { id })}
          testID="source-rotate"
        />
        {!revoked && (
          <Row
            icon="key-remove"
            tone="error"
            label={t("sources.revoke.label")}
            description={t("sources.revoke.meaning")}
            disabled={revoke.disabled}
            onPress={revoke.run}
            testID="source-revoke"
          />
        )}
      </RowGroup>
    </Section>
  );
}
