import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import ChoiceRows from "~/components/ChoiceRows";
import Icon from "~/components/Icon";
import RowGroup from "~/components/RowGroup";
import Text from "~/components/Text";
import { PLAN_ICONS } from "~/containers/PlanRow";
import { formatPrice } from "~/i18n/numbers";
import { SPACE } from "~/theme";

export default function PlanCard({ plan, products, value, onChange }) {
  const { t } = useTranslation();
  const name = t(`account.plan.name.${plan}`);

  function optionOf({ id, months, price, currency }) {
    const period = months === 1 ? "monthly" : "yearly";
    return {
      value: id,
      ...t(`account.paywall.period.${period}`, {
        price: formatPrice(price, currency),
        perMonth: formatPrice(price / months, currency),
        returnObjects: true,
      }),
    };
  }

  return (
    <RowGroup>
      <View style={styles.heading}>
        <Icon name={PLAN_ICONS[plan]} size={28} />
        <View style={styles.texts}>
          <Text variant="title" role="heading" aria-level={2}>
            {name}
          </Text>
          <Text variant="secondary">{t(`account.paywall.gives.${plan}`)}</Text>
        </View>
      </View>
      <ChoiceRows
        label={name}
        options={products.map(optionOf)}
        value={value}
        onChange={onChange}
        testID="paywall-product"
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", gap: SPACE.gap, padding: SPACE.page },
  texts: { flex: 1 },
});
