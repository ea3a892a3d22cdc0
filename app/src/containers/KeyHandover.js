import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import CodeBlock from "~/components/CodeBlock";
import Notice from "~/components/Notice";
import Page from "~/components/Page";
import Section from "~/components/Section";
import useLeaveGuard from "~/hooks/useLeaveGuard";
import useSourceActivity from "~/hooks/useSourceActivity";

const SETUPS = {
  token: ({ curl }) => ({ text: curl, testID: "source-curl" }),
  webhook: ({ webhookUrl }) => ({
    text: webhookUrl,
    testID: "source-webhook-url",
  }),
  agent: ({ agentConfig }) => ({
    text: JSON.stringify(agentConfig, null, 2),
    testID: "source-agent-config",
  }),
};

const TRIAL_LOOKS = {
  waiting: { icon: "timer-sand" },
  refused: { icon: "alert-circle-outline", tone: "error" },
  arrived: { icon: "check-circle-outline", tone: "success" },
};

function trialOf(request) {
  if (!request) return "waiting";
  return request.outcome === "refused" ? "refused" : "arrived";
}

/** The one showing of a new key. `source` is the answer to create or rotate. */
export default function KeyHandover({ source, onDone }) {
  const { t } = useTranslation();
  const [copied, setCopied] = useState(false);
  const request = useSourceActivity(source.id).data?.find(
    ({ keyPrefix }) => keyPrefix === source.keyPrefix,
  );
  const trial = trialOf(request);
  const allowLeaving = useLeaveGuard(
    !copied && !request,
    t("sources.handover.leave", { returnObjects: true }),
  );

  function finish() {
    allowLeaving();
    onDone();
  }

  return (
    <Page testID="key-handover">
      <Notice
        icon="eye-off-outline"
        tone="warning"
        title={t("sources.handover.onceTitle")}
        message={t("sources.handover.onceMessage")}
      />
      <Section
        title={t("sources.handover.title", { name: source.name })}
        description={t(`sources.handover.how.${source.kind}`)}
      >
        <CodeBlock
          label={t(`sources.handover.what.${source.kind}`)}
          onCopy={() => setCopied(true)}
          {...SETUPS[source.kind](source)}
        />
        <CodeBlock
          label={t("sources.key.title")}
          text={source.key}
          onCopy={() => setCopied(true)}
          testID="source-key"
        />
      </Section>
      <Notice
        {...TRIAL_LOOKS[trial]}
        title={t(`sources.handover.${trial}`)}
        message={trial === "refused" ? request.reason : request?.title}
        testID={`source-key-${trial}`}
      />
      <Button
        label={t("common.done")}
        icon="check"
        onPress={finish}
        testID="source-key-done"
      />
    </Page>
  );
}
