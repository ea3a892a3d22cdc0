import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import ChoiceRows from "~/components/ChoiceRows";
import Page from "~/components/Page";
import RowGroup from "~/components/RowGroup";
import Section from "~/components/Section";
import Text from "~/components/Text";
import WhenReady from "~/components/WhenReady";
import KeyHandover from "~/containers/KeyHandover";
import useAction from "~/hooks/useAction";
import useSource, { sourcePath } from "~/hooks/useSource";
import api from "~/network/api";

const GRACES_MIN = [0, 60, 1440];

export default function SourceKey({ route, navigation }) {
  const { t } = useTranslation();
  const { id } = route.params;
  const query = useSource(id);
  const [graceMinutes, setGraceMinutes] = useState(0);
  const [rotated, setRotated] = useState(null);
  const rotate = useAction(async () =>
    setRotated(await api.post(`${sourcePath(id)}/rotate`, { graceMinutes })),
  );

  if (rotated)
    return <KeyHandover source={rotated} onDone={navigation.goBack} />;
  return (
    <WhenReady query={query}>
      {({ name, keyPrefix, revoked }) => (
        <Page>
          <Text>{t("sources.rotate.intro", { name })}</Text>
          {!revoked && (
            <Section
              title={t("sources.rotate.grace")}
              description={t("sources.rotate.present", { prefix: keyPrefix })}
            >
              <RowGroup>
                <ChoiceRows
                  label={t("sources.rotate.grace")}
                  options={GRACES_MIN.map((value) => ({
                    value,
                    ...t(`sources.rotate.after.${value}`, {
                      returnObjects: true,
                    }),
                  }))}
                  value={graceMinutes}
                  onChange={setGraceMinutes}
                  testID="rotate-grace"
                />
              </RowGroup>
            </Section>
          )}
          <Button
            label={t("sources.rotate.confirm")}
            icon="key-change"
            busy={rotate.busy}
            disabled={rotate.disabled}
            onPress={rotate.run}
            testID="rotate-confirm"
          />
        </Page>
      )}
    </WhenReady>
  );
}
