import { StyleSheet, View } from "react-native";
import AppText from "./AppText";

/** A row's title over its optional description, filling the row's spare width. */
const RowText = ({
  title,
  description,
  titleLineCount,
  descriptionLineCount,
}) => (
  <View style={styles.text}>
    <AppText variant="bodyStrong" align="left" numberOfLines={titleLineCount}>
      {title}
    </AppText>
    {description !== undefined && (
      <AppText
        variant="caption"
        tone="secondaryText"
        align="left"
        numberOfLines={descriptionLineCount}
      >
        {description}
      </AppText>
    )}
  </View>
);

const styles = StyleSheet.create({
  text: { flex: 1 },
});

export default RowText;
