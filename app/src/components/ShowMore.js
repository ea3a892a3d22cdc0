import { useTranslation } from "react-i18next";

import Button from "./Button";

export default function ShowMore(props) {
  const { t } = useTranslation();
  return <Button variant="text" label={t("common.showMore")} {...props} />;
}

/** Loads the next page of a `useServerList`, while it has one. */
export function NextPage({ query, ...props }) {
  if (!query.hasMore) return null;
  return (
    <ShowMore busy={query.loadingMore} onPress={query.loadMore} {...props} />
  );
}
