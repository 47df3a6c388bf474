import { useTranslation } from "react-i18next";
import { Button } from "../../components/atoms/Button";
import { styles } from "./styles";

export function BuyButton({ store, product, name, eventDate }) {
  const { t } = useTranslation();
  return (
    <Button
      soft
      testID={`buy-${product.id}`}
      label={product.price}
      aria-label={t("store.buy", { name, price: product.price })}
      disabled={store.buying}
      onPress={() => store.buy(product.id, eventDate)}
      style={styles.buy}
    />
  );
}
