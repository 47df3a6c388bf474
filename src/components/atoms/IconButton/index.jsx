import { Icon } from "../Icon";
import { Touch } from "../Touch";
import { styles } from "./styles";

export function IconButton({ icon, label, tone, style, ...props }) {
  return (
    <Touch {...props} aria-label={label} style={[styles.button, style]}>
      <Icon name={icon} size={22} tone={tone} />
    </Touch>
  );
}
