import { Image } from "react-native";
import markImage from "../../../assets/mark.png";

const BrandMark = ({ size, onLoadEnd }) => (
  <Image
    aria-hidden
    testID="brand-mark"
    source={markImage}
    fadeDuration={0}
    style={{ width: size, height: size }}
    onLoadEnd={onLoadEnd}
  />
);

export default BrandMark;
