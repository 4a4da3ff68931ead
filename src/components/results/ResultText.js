import { CONTROL_MAX_FONT_SCALE } from "../../config/layout";
import AppText from "../common/AppText";

/** The large text of a result on the hero gradient. */
const ResultText = ({ fontSize, children, ...textProps }) => (
  <AppText
    variant="result"
    tone="onHero"
    align="center"
    maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
    style={{ fontSize, lineHeight: Math.round(fontSize * 1.18) }}
    {...textProps}
  >
    {children}
  </AppText>
);

export default ResultText;
