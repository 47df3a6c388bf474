import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { MAX_LISTING_IMAGES } from "../../../core/listing";
import { Button } from "../../components/atoms/Button";
import { Cover } from "../../components/atoms/Cover";
import { IconButton } from "../../components/atoms/IconButton";
import { Inline } from "../../components/atoms/Inline";
import { Text } from "../../components/atoms/Text";
import { useAction } from "../../components/hooks/useAction";
import { Card } from "../../components/molecules/Card";
import { pickPicture } from "../../services/pictures";
import { styles } from "./styles";

const LONG_SIDE = 1600;

export function MenuImages({ form }) {
  const { t } = useTranslation();
  const { value: images, onChange } = useController({ control: form.control, name: "images" }).field;
  const [add, adding] = useAction(async () => {
    const picked = await pickPicture(LONG_SIDE);
    if (picked) onChange([...form.getValues("images"), picked]);
  });
  return (
    <Card title={t("listing.images")}>
      <Text size="caption" tone="muted">
        {t("listing.imagesHint", { max: MAX_LISTING_IMAGES })}
      </Text>
      {images.length > 0 && (
        <Inline wrap>
          {images.map((uri, index) => (
            <View key={index} style={styles.image}>
              <Cover uri={uri} width={72} />
              <IconButton
                testID="listing-image-remove"
                icon="trash-outline"
                tone="danger"
                label={t("listing.removeImage", { n: index + 1 })}
                onPress={() => onChange(images.filter((_, other) => other !== index))}
              />
            </View>
          ))}
        </Inline>
      )}
      {images.length < MAX_LISTING_IMAGES && (
        <Button
          soft
          testID="listing-image-add"
          icon="image-outline"
          label={t("listing.addImage")}
          busy={adding}
          onPress={add}
        />
      )}
    </Card>
  );
}
