import Page from "~/components/Page";
import QuietBar from "~/containers/QuietBar";

export default function Inbox() {
  return (
    <Page>
      <QuietBar />
    </Page>
  );
}
