import Ionicons from "@expo/vector-icons/Ionicons";
import { memo } from "react";
import { useTheme } from "../../../theme";

/** A decorative Ionicon. The control around it carries the label. */
export const Icon = memo(function Icon({ name, size = 20, tone = "primary" }) {
  return <Ionicons name={name} size={size} color={useTheme().colors[tone]} aria-hidden />;
});
