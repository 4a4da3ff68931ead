import { Platform, StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import AppIcon from "../components/common/AppIcon";
import ControlLabel from "../components/common/ControlLabel";
import SurfaceCard from "../components/common/SurfaceCard";
import Touchable from "../components/common/Touchable";
import BannerSlot from "../components/pro/BannerSlot";
import { CONTENT_COLUMN, RADIUS, SPACING } from "../config/layout";
import { useEntitlement } from "../context/EntitlementContext";
import { useScreenSize } from "../hooks/useScreenSize";

// iOS has no accessibility trait for the "tab" role.
const TAB_ROLE = Platform.OS === "ios" ? "button" : "tab";

const ToolTabBar = ({ state, descriptors, navigation, insets }) => {
  const { colors } = useTheme();
  const { tier } = useEntitlement();
  const { isShort } = useScreenSize();
  const margin = isShort ? SPACING.sm : SPACING.md;

  return (
    <View
      style={[
        CONTENT_COLUMN,
        { paddingTop: margin, paddingBottom: Math.max(insets.bottom, margin) },
      ]}
    >
      {tier === "free" && <BannerSlot />}
      <SurfaceCard
        role="tablist"
        style={[
          styles.bar,
          isShort && styles.shortBar,
          { boxShadow: `0 6px 16px ${colors.raisedShadow}` },
        ]}
      >
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          const tone = isSelected ? "primary" : "secondaryText";
          return (
            <Touchable
              key={route.key}
              testID={`tab-${route.name}`}
              role={TAB_ROLE}
              aria-label={route.name}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(route.name)}
              style={[
                styles.tab,
                isSelected && { backgroundColor: colors.primaryContainer },
              ]}
            >
              <AppIcon
                name={descriptors[route.key].options.icon}
                size={isShort ? 21 : 24}
                tone={tone}
              />
              <ControlLabel variant="tiny" tone={tone}>
                {route.name}
              </ControlLabel>
            </Touchable>
          );
        })}
      </SurfaceCard>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    height: 72,
    flexDirection: "row",
    gap: 0,
    padding: SPACING.sm,
    borderRadius: RADIUS.hero,
  },
  shortBar: { height: 58, padding: SPACING.xs, borderRadius: RADIUS.card },
  tab: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 1,
    borderRadius: RADIUS.button,
  },
});

export default ToolTabBar;
