import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Chips from "~/components/Chips";
import ChoiceRows from "~/components/ChoiceRows";
import Notice from "~/components/Notice";
import RowGroup from "~/components/RowGroup";
import Section from "~/components/Section";
import { INTERVAL_OPTIONS, partChoice } from "~/containers/watches/choices";
import Excerpt from "~/containers/watches/Excerpt";
import PartRow from "~/containers/watches/PartRow";
import Warnings from "~/containers/watches/Warnings";
import useAction from "~/hooks/useAction";

import PreviewLine from "./PreviewLine";

/** How a draft was understood. It is `outdated` while the fields say something else. */
export default function Preview({ query, outdated, reading, onDiscard }) {
  const { t } = useTranslation();
  const draft = query.data;
  const change = useAction(query.save);
  const confirm = useAction(query.confirm);
  const discard = useAction(onDiscard);
  const locked = outdated || reading || confirm.busy || change.disabled;
  const hasParts = draft.candidates.length > 0;

  const extras = {
    interval: (
      <Chips
        label={t("watches.line.interval")}
        options={INTERVAL_OPTIONS}
        value={draft.intervalMin}
        disabled={locked}
        onChange={(intervalMin) => change.run({ intervalMin })}
        testID="watch-interval"
      />
    ),
    value: <Excerpt watch={draft} />,
  };

  return (
    <>
      <Section title={t("watches.new.preview")} testID="watch-preview">
        {outdated && (
          <Notice message={t("watches.new.outdated")} testID="watch-outdated" />
        )}
        <RowGroup aria-live="polite">
          {draft.preview.map((line, index) => (
            <PreviewLine key={line.name} number={index + 1} line={line}>
              {extras[line.name]}
            </PreviewLine>
          ))}
          {hasParts && draft.confirmable && (
            <PartRow watch={draft} disabled={locked} onChange={change.run} />
          )}
        </RowGroup>
        <Warnings warnings={draft.warnings} />
      </Section>
      {hasParts && !draft.confirmable && (
        <Section title={t("watches.part.title")} testID="watch-candidates">
          <RowGroup>
            <ChoiceRows
              {...partChoice(draft)}
              label={t("watches.part.title")}
              disabled={locked}
              onChange={(selector) => change.run({ selector })}
            />
          </RowGroup>
        </Section>
      )}
      <Button
        icon="check"
        label={t("watches.new.confirm")}
        busy={confirm.busy}
        disabled={locked || !draft.confirmable}
        onPress={confirm.run}
        testID="watch-confirm"
      />
      <Button
        variant="secondary"
        tone="error"
        icon="delete-outline"
        label={t("watches.new.discard")}
        disabled={discard.disabled || confirm.busy}
        onPress={discard.run}
        testID="watch-discard"
      />
    </>
  );
}
