import { IconButton } from "../../atoms/IconButton";
import { Inline } from "../../atoms/Inline";

/** Arrows around `children` that step through time. `earlier` and `later` are `{label, onPress, disabled}`. */
export function Pager({ earlier, later, children }) {
  return (
    <Inline>
      <IconButton {...earlier} testID="earlier" icon="chevron-back" />
      {children}
      <IconButton {...later} testID="later" icon="chevron-forward" />
    </Inline>
  );
}
