import { useTranslation } from "react-i18next";

import Notice from "~/components/Notice";
import Section from "~/components/Section";
import RulePreview, { summarisePreview } from "~/containers/RulePreview";

/** What the rule at `place` would do. `preview` is null until it is filled in. */
export default function PreviewSection({ preview, place }) {
  const { t } = useTranslation();
  const sends = preview?.sends ?? [];
  const isFresh = sends.length > 0 && !preview.stale;
  const matched = sends.filter(({ matchingRules }) =>
    matchingRules.includes(place),
  );
  const taken = matched.filter(({ matchingRules }) => matchingRules[0] < place);

  return (
    <Section title={t("sources.preview.title")}>
      <Notice
        icon="flask-outline"
        title={
          isFresh && t("sources.preview.matches", { count: matched.length })
        }
        message={
          preview ? summarisePreview(preview) : t("sources.preview.incomplete")
        }
        testID="preview-summary"
      />
      {isFresh && taken.length > 0 && (
        <Notice
          icon="alert-outline"
          tone="warning"
          message={t("sources.preview.taken", { count: taken.length })}
          testID="preview-taken"
        />
      )}
      <RulePreview sends={sends} />
    </Section>
  );
}
