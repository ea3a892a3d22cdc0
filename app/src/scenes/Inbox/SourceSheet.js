import { useTranslation } from "react-i18next";

import ChoiceRows from "~/components/ChoiceRows";
import EmptyState from "~/components/EmptyState";
import Sheet from "~/components/Sheet";
import { NextPage } from "~/components/ShowMore";
import WhenReady from "~/components/WhenReady";
import useServerList from "~/hooks/useServerList";

export default function SourceSheet({ visible, value, onChoose, onClose }) {
  const { t } = useTranslation();
  const query = useServerList("/sources");
  const title = t("inbox.filters.bySource");

  return (
    <Sheet visible={visible} title={title} onClose={onClose} flush>
      <WhenReady query={query}>
        {(sources) =>
          sources.length === 0 ? (
            <EmptyState
              icon="key-outline"
              message={t("inbox.filters.noSources")}
            />
          ) : (
            <ChoiceRows
              label={title}
              options={sources.map(({ id, name }) => ({
                value: id,
                label: name,
              }))}
              value={value}
              onChange={(id) => onChoose(sources.find((one) => one.id === id))}
              testID="inbox-source"
            />
          )
        }
      </WhenReady>
      <NextPage query={query} />
    </Sheet>
  );
}
