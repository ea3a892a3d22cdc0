import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";

import Button from "~/components/Button";
import Notice from "~/components/Notice";
import Page from "~/components/Page";
import backToWatches from "~/containers/watches/backToWatches";
import SentenceFields from "~/containers/watches/SentenceFields";
import useSentenceForm from "~/containers/watches/useSentenceForm";
import WhenFound from "~/containers/watches/WhenFound";
import useLeaveGuard from "~/hooks/useLeaveGuard";
import useWatch, { watchPath } from "~/hooks/useWatch";
import api from "~/network/api";
import { keepAnswer } from "~/network/serverCache";
import { SPACE } from "~/theme";

import Examples from "./Examples";
import Preview from "./Preview";
import useScrollPast from "./useScrollPast";

/** Writes a draft, or reviews the one that the `draft` parameter names. */
export default function NewWatch({ route, navigation }) {
  const { t } = useTranslation();
  const id = route.params?.draft;
  const query = useWatch(id);
  const draft = query.data;
  const { pageRef, onLayout, scrollPast } = useScrollPast();

  async function createDraft(body) {
    const created = await api.post("/watches", body);
    keepAnswer(watchPath(created.id), created);
    navigation.setParams({ draft: created.id });
    return created;
  }

  const form = useSentenceForm(draft, async (body) => {
    Keyboard.dismiss();
    const read = await (draft ? query.save(body) : createDraft(body));
    // A sentence that still lacks something stays in sight.
    if (read.confirmable) scrollPast();
    return read;
  });
  const allowLeaving = useLeaveGuard(form.dirty);

  async function discard() {
    await api.delete(watchPath(id));
    allowLeaving();
    backToWatches(navigation);
  }

  const confirmed = draft !== undefined && draft.state !== "draft";
  useEffect(() => {
    if (confirmed) navigation.replace("Watch", { id });
  }, [confirmed, id, navigation]);

  const page = () => (
    <Page ref={pageRef} testID="new-watch">
      <View onLayout={onLayout} style={styles.fields}>
        {draft?.agentName ? (
          <Notice
            icon="robot-outline"
            title={t("watches.fromAgent", { agentName: draft.agentName })}
            message={t("watches.new.fromAgentMeaning")}
            testID="watch-agent"
          />
        ) : null}
        <SentenceFields form={form} savedHeaderName={draft?.headerName} />
      </View>
      <Button
        variant={draft && !form.dirty ? "secondary" : "primary"}
        icon="text-search"
        label={t(draft ? "watches.new.readAgain" : "watches.new.read")}
        busy={form.busy}
        disabled={form.disabled}
        onPress={form.submit}
        testID="watch-read"
      />
      {draft ? (
        <Preview
          query={query}
          outdated={form.dirty}
          reading={form.busy}
          onDiscard={discard}
        />
      ) : (
        <Examples form={form} />
      )}
    </Page>
  );

  return id && !draft ? <WhenFound query={query}>{page}</WhenFound> : page();
}

const styles = StyleSheet.create({ fields: { gap: SPACE.gap } });
