import FailedState from "./FailedState";
import GoneState from "./GoneState";
import LoadingState from "./LoadingState";

/** Renders `children(data)` once `query` has data, saved or fresh. */
export default function WhenReady({ query, children }) {
  if (query.data !== undefined) return children(query.data);
  if (!query.error) return <LoadingState />;
  if (query.error.status === 404) return <GoneState />;
  return <FailedState message={query.error.message} onRetry={query.refresh} />;
}
