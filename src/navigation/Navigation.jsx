import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from "@react-navigation/native";
import { useEffect, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon } from "../components/atoms/Icon";
import { OnboardingScreen } from "../screens/Onboarding";
import { countScreen } from "../services/usage";
import { useBooth } from "../state/booth";
import { startBackgroundWork } from "../state/startup";
import { useTheme } from "../theme";
import { TABS } from "./routes";
import { TabStack } from "./TabStack";

const Tab = createBottomTabNavigator();
const TAB_BAR_HEIGHT = 56;

function Tabs() {
  const { t } = useTranslation();
  const { colors, font } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      initialRouteName={useBooth.getState().shelf.length > 0 ? "RegisterTab" : "ItemsTab"}
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelStyle: { ...font.bold, fontSize: 12, lineHeight: 16 },
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom },
      }}
    >
      {TABS.map(({ icon, screens }) => (
        <Tab.Screen
          key={screens[0]}
          name={`${screens[0]}Tab`}
          options={{
            title: t(`screens.${screens[0]}`),
            tabBarButtonTestID: `tab-${screens[0].toLowerCase()}`,
            tabBarIcon: ({ focused }) => (
              <Icon name={focused ? icon : `${icon}-outline`} size={24} tone={focused ? "primary" : "muted"} />
            ),
          }}
        >
          {() => <TabStack screens={screens} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}

export function Navigation() {
  const { dark, colors } = useTheme();
  const onboarded = useBooth((state) => state.ownCircle !== null);
  const navigation = useNavigationContainerRef();
  const theme = useMemo(() => ({ ...DefaultTheme, dark, colors: { ...colors, card: colors.surface } }), [dark, colors]);
  useEffect(() => startBackgroundWork(), []);

  if (!onboarded) return <OnboardingScreen />;
  const reportScreen = () => countScreen(navigation.getCurrentRoute().name);
  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={reportScreen}
      onStateChange={reportScreen}
    >
      <Tabs />
    </NavigationContainer>
  );
}
