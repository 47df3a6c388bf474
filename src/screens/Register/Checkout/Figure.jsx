import { formatYen } from "../../../../core/numbers";
import { Text } from "../../../components/atoms/Text";
import { useQuote } from "../useQuote";

/** The amount that `select` picks from the quote. It alone is redrawn when that amount changes. */
export function Figure({ select, ...props }) {
  return (
    <Text bold numberOfLines={1} {...props}>
      {formatYen(useQuote(select))}
    </Text>
  );
}
