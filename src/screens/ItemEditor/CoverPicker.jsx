import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/atoms/Button";
import { Cover } from "../../components/atoms/Cover";
import { IconButton } from "../../components/atoms/IconButton";
import { Inline } from "../../components/atoms/Inline";
import { useAction } from "../../components/hooks/useAction";
import { pickPicture } from "../../services/pictures";
import { useImage } from "../../state/queries";
import { styles } from "./styles";

const COVER_PIXELS = 320;

/** Edits the form's `image`: undefined keeps the stored picture, and null removes it. */
export function CoverPicker({ form, imageId }) {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name: "image" });
  const stored = useImage(imageId);
  const uri = field.value === undefined ? stored : field.value;
  const [pick, busy] = useAction(async () => {
    const picked = await pickPicture(COVER_PIXELS);
    if (picked) field.onChange(picked);
  });
  return (
    <Inline>
      {uri && <Cover uri={uri} width={56} />}
      <Button
        soft
        testID="item-image"
        icon="image-outline"
        label={t("items.chooseImage")}
        busy={busy}
        onPress={pick}
        style={styles.half}
      />
      {uri && (
        <IconButton
          testID="item-image-remove"
          icon="trash-outline"
          tone="danger"
          label={t("items.removeImage")}
          onPress={() => field.onChange(null)}
        />
      )}
    </Inline>
  );
}
