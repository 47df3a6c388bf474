import { formatYen } from "../../../../core/numbers";
import { Text } from "../../../components/atoms/Text";
import { useQuote } from "../useQuote";

const Amount = ({ select }) => formatYen(useQuote(select));

/** The amount that `select` picks from the quote. When that changes, only the digits are rendered again. */
export function Figure({ select, ...props }) {
  return (
    <Text bold numberOfLines={1} {...props}>
      <Amount select={select} />
    </Text>
  );
}
