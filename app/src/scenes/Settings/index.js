import Page from "~/components/Page";
import { refreshServerData } from "~/network/serverCache";

import AccountSection from "./AccountSection";
import AppearanceSection from "./AppearanceSection";
import DestinationsSection from "./DestinationsSection";
import GroupingSection from "./GroupingSection";
import PlanSection from "./PlanSection";
import QuietHoursSection from "./QuietHoursSection";

export default function Settings() {
  return (
    <Page onRefresh={refreshServerData} testID="settings">
      <QuietHoursSection />
      <GroupingSection />
      <DestinationsSection />
      <PlanSection />
      <AppearanceSection />
      <AccountSection />
    </Page>
  );
}
