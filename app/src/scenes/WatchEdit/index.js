import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Notice from "~/components/Notice";
import Page from "~/components/Page";
import SentenceFields from "~/containers/watches/SentenceFields";
import useSentenceForm from "~/containers/watches/useSentenceForm";
import WhenFound from "~/containers/watches/WhenFound";
import useLeaveGuard from "~/hooks/useLeaveGuard";
import useWatch from "~/hooks/useWatch";

export default function WatchEdit({ route, navigation }) {
  const { t } = useTranslation();
  const { id } = route.params;
  const query = useWatch(id);
  const form = useSentenceForm(query.data, async (body) => {
    const saved = await query.save(body);
    allowLeaving();
    navigation.popTo("Watch", { id });
    return saved;
  });
  const allowLeaving = useLeaveGuard(form.dirty);

  return (
    <WhenFound query={query}>
      {(watch) => (
        <Page testID="watch-editor">
          <SentenceFields form={form} savedHeaderName={watch.headerName} />
          <Notice message={t("watches.edit.meaning")} />
          <Button
            icon="check"
            label={t("common.save")}
            busy={form.busy}
            disabled={form.disabled}
            onPress={form.submit}
            testID="watch-save"
          />
        </Page>
      )}
    </WhenFound>
  );
}
