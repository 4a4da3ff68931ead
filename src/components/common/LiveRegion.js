import { useEffect, useState } from "react";
import { StyleSheet, Text } from "react-native";
import { useServices } from "../../context/ServicesContext";
import { NO_BREAK_SPACE } from "../../domain/text";

/** The invisible text through which the announcer reaches TalkBack. */
const LiveRegion = () => {
  const { announcer } = useServices();
  const [text, setText] = useState("");

  useEffect(
    () =>
      announcer.registerLiveRegion((message) =>
        // An unchanged live region is silent, so a repeat gets an unspoken suffix.
        setText((current) =>
          current === message ? message + NO_BREAK_SPACE : message,
        ),
      ),
    [announcer],
  );

  return (
    <Text
      testID="live-region"
      accessibilityLiveRegion="polite"
      // At 1 pt wide, a long message would otherwise be laid out as thousands of lines.
      numberOfLines={1}
      style={styles.text}
    >
      {text}
    </Text>
  );
};

const styles = StyleSheet.create({
  text: {
    position: "absolute",
    bottom: 0,
    width: 1,
    height: 1,
    overflow: "hidden",
    color: "transparent",
  },
});

export default LiveRegion;
