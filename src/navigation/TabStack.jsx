import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useTranslation } from "react-i18next";
import { Header } from "../components/molecules/Header";
import { SCREENS } from "./routes";
import { ScreenBoundary } from "./ScreenBoundary";

const Stack = createNativeStackNavigator();

const header = ({ navigation, options, back }) => (
  <Header title={options.title} onBack={back && navigation.goBack}>
    {options.headerRight?.()}
  </Header>
);

const screenLayout = ({ children }) => <ScreenBoundary>{children}</ScreenBoundary>;

/** One tab's stack. A native stack returns to its root by itself when its active tab is tapped. */
export function TabStack({ screens }) {
  const { t } = useTranslation();
  return (
    <Stack.Navigator screenOptions={{ header }} screenLayout={screenLayout}>
      {screens.map((name) => (
        <Stack.Screen
          key={name}
          name={name}
          getComponent={SCREENS[name]}
          options={{ title: t(`screens.${name}`), headerShown: name !== "Register" }}
        />
      ))}
    </Stack.Navigator>
  );
}
