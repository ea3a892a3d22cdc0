import { useTranslation } from "react-i18next";

import useAction from "~/hooks/useAction";
import { watchPath } from "~/hooks/useWatch";
import api from "~/network/api";

/** The action that removes one of a watch's `ignores`, given its id. */
export default function useStopIgnoring(watch) {
  const { t } = useTranslation();
  return useAction((id) => api.delete(`${watchPath(watch.id)}/ignores/${id}`), {
    done: t("watches.ignores.undone"),
  });
}
