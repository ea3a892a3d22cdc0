import WhenReady from "~/components/WhenReady";
import useSource from "~/hooks/useSource";

import RuleList from "./RuleList";

export default function Rules({ route }) {
  const query = useSource(route.params.id);
  return (
    <WhenReady query={query}>
      {(source) => <RuleList source={source} save={query.save} />}
    </WhenReady>
  );
}
