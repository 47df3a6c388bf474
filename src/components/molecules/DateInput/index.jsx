import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import moment from "moment";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { formatDate } from "../../../services/dates";
import { useTheme } from "../../../theme";
import { Button } from "../../atoms/Button";
import { styles } from "./styles";

const PATTERNS = { date: "YYYY-MM-DD", time: "HH:mm" };

/** The platform's picker for a `YYYY-MM-DD` date or, with `mode="time"`, an `HH:mm` time. Values carry no zone. */
export function DateInput({ mode = "date", label, value, onChange, testID }) {
  const { i18n } = useTranslation();
  const { dark } = useTheme();
  const picker = {
    mode,
    value: moment(value, PATTERNS[mode]).toDate(),
    onValueChange: (_event, picked) => onChange(moment(picked).format(PATTERNS[mode])),
  };
  if (Platform.OS === "android") {
    const shown = mode === "date" ? formatDate(value) : value;
    return (
      <Button
        soft
        testID={testID}
        label={shown}
        aria-label={`${label}, ${shown}`}
        onPress={() => DateTimePickerAndroid.open(picker)}
      />
    );
  }
  return (
    <DateTimePicker
      {...picker}
      testID={testID}
      accessibilityLabel={label}
      locale={i18n.language}
      themeVariant={dark ? "dark" : "light"}
      style={styles.picker}
    />
  );
}
