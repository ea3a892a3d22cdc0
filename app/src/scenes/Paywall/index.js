import billing from "~/billing";
import Page from "~/components/Page";
import WhenReady from "~/components/WhenReady";
import usePlan from "~/hooks/usePlan";
import useServerData from "~/hooks/useServerData";

import PlanChoice from "./PlanChoice";

export default function Paywall({ navigation }) {
  const plan = usePlan();
  const offer = useServerData("/billing/products", {
    load: billing.getProducts,
  });

  return (
    <Page testID="paywall">
      <WhenReady query={plan.data ? offer : plan}>
        {() => (
          <PlanChoice
            user={plan.data}
            offer={offer.data}
            onBought={navigation.goBack}
          />
        )}
      </WhenReady>
    </Page>
  );
}
