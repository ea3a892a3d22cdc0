import { useTranslation } from "react-i18next";

import Chips from "~/components/Chips";
import Section from "~/components/Section";
import { chooseAppearance, useDevice } from "~/stores";

const ICONS = {
  automatic: "theme-light-dark",
  light: "white-balance-sunny",
  dark: "weather-night",
};

export default function AppearanceSection() {
  const { t } = useTranslation();
  const appearance = useDevice((state) => state.appearance);
  return (
    <Section title={t("settings.appearance.title")}>
      <Chips
        label={t("settings.appearance.title")}
        options={Object.entries(ICONS).map(([value, icon]) => ({
          value,
          icon,
          label: t(`settings.appearance.${value}`),
        }))}
        value={appearance}
        onChange={chooseAppearance}
        testID="settings-appearance"
      />
    </Section>
  );
}
