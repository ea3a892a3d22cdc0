import WhenReady from "~/components/WhenReady";
import useServerData from "~/hooks/useServerData";
import useSource from "~/hooks/useSource";

import RuleEditor from "./RuleEditor";

/** Edits the source's rule `number`, or adds one, filled in from `cardId` if given. */
export default function Rule({ route }) {
  const { id, number, cardId } = route.params;
  const query = useSource(id);
  const card = useServerData(`/notifications/${encodeURIComponent(cardId)}`, {
    enabled: Boolean(cardId),
  });

  // A card that is gone only leaves the rule blank.
  const isWaiting = cardId && !card.data && !card.error;
  return (
    <WhenReady query={isWaiting ? card : query}>
      {(source) => (
        <RuleEditor
          source={source}
          save={query.save}
          number={number}
          card={card.data}
        />
      )}
    </WhenReady>
  );
}
