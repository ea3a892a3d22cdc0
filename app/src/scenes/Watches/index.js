import Page from "~/components/Page";

export default function Watches() {
  return <Page />;
}
