import { StyleSheet } from "react-native";
import { ActivityIndicator } from "react-native-paper";

const LoadingState = () => (
  <ActivityIndicator aria-label="Loading" size={32} style={styles.indicator} />
);

const styles = StyleSheet.create({
  indicator: { flex: 1 },
});

export default LoadingState;
