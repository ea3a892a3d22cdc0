import Card from "~/components/Card";
import LastValue from "~/containers/watches/LastValue";
import WatchHeading from "~/containers/watches/WatchHeading";
import WatchStatus from "~/containers/watches/WatchStatus";

const HEADLINE_MAX_CHARS = 24;

export default function Summary({ watch }) {
  return (
    <Card testID="watch-summary">
      <WatchHeading watch={watch} />
      <LastValue
        watch={watch}
        variant={
          watch.lastValue?.length > HEADLINE_MAX_CHARS ? "body" : "title"
        }
        selectable
      />
      <WatchStatus watch={watch} />
    </Card>
  );
}
