import { useTranslation } from "react-i18next";

import Icon from "~/components/Icon";
import Row from "~/components/Row";
import RowGroup from "~/components/RowGroup";
import Section from "~/components/Section";
import openLink from "~/containers/openLink";
import Excerpt from "~/containers/watches/Excerpt";
import PartRow from "~/containers/watches/PartRow";
import Warnings from "~/containers/watches/Warnings";
import useAction from "~/hooks/useAction";
import { showMessage } from "~/stores";

/** How the sentence was understood, and what the first check read. */
export default function AimSection({ watch, save }) {
  const { t } = useTranslation();
  const change = useAction(save);
  const readAgain = useAction(async () => {
    const { candidates } = await save({ sentence: watch.sentence });
    showMessage(
      t(`watches.part.${candidates.length > 0 ? "refreshed" : "noneFound"}`),
    );
  });
  const mayHaveLostPart = watch.lastError && (watch.selector ?? watch.jsonPath);
  const textOf = (wanted) =>
    watch.preview.find(({ name }) => name === wanted).text;

  return (
    <Section title={t("watches.aim")} testID="watch-aim">
      <RowGroup>
        <Row
          role="link"
          icon="link-variant"
          label={t("watches.line.target")}
          description={watch.targetUrl}
          onPress={() => openLink(watch.targetUrl)}
          testID="watch-open-target"
        >
          <Icon name="open-in-new" tone="secondary" />
        </Row>
        <Row
          icon="target"
          label={textOf("kind")}
          description={textOf("condition")}
        />
        {watch.candidates.length > 0 && (
          <PartRow
            watch={watch}
            disabled={change.disabled}
            onChange={change.run}
          />
        )}
        {mayHaveLostPart ? (
          <Row
            icon="refresh"
            label={t("watches.part.refresh")}
            description={t("watches.part.refreshMeaning")}
            disabled={readAgain.disabled}
            onPress={readAgain.run}
            testID="watch-parts-refresh"
          />
        ) : null}
        {watch.headerName ? (
          <Row
            icon="lock-outline"
            label={t("watches.header.label")}
            description={t("watches.header.kept", { name: watch.headerName })}
          />
        ) : null}
      </RowGroup>
      <Excerpt watch={watch} />
      <Warnings warnings={watch.warnings} />
    </Section>
  );
}
