import { LinearGradient } from "expo-linear-gradient";
import { useTheme } from "../../../theme";

const LEFT = { x: 0, y: 0 };
const RIGHT = { x: 1, y: 0 };

export function Gradient({ style, ...props }) {
  const { gradient } = useTheme().colors;
  return (
    <LinearGradient
      {...props}
      colors={gradient}
      start={LEFT}
      end={RIGHT}
      style={[{ backgroundColor: gradient[0] }, style]}
    />
  );
}
