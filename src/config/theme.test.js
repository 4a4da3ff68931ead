import { MD3DarkTheme, MD3LightTheme } from "react-native-paper";
import { DIE_COLORS } from "./colors";
import { DARK_THEME, LIGHT_THEME } from "./theme";

/** WCAG relative luminance of a "#rrggbb" color. */
const getLuminance = (hexColor) => {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const getContrastRatio = (...hexColors) => {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

const NEUTRAL_FILLS = ["background", "surface", "primaryContainer"];
const HERO_FILLS = ["heroStart", "heroEnd"];

const TEXT_PAIRS = Object.entries({
  text: NEUTRAL_FILLS,
  secondaryText: NEUTRAL_FILLS,
  primary: NEUTRAL_FILLS,
  lock: NEUTRAL_FILLS,
  onPrimary: ["primary"],
  error: ["surface", "errorContainer"],
  onError: ["error"],
  warning: ["warningContainer"],
  onHero: HERO_FILLS,
  onHeroVariant: HERO_FILLS,
  heroAccent: HERO_FILLS,
  onToast: ["toast"],
  toastAction: ["toast"],
  toastError: ["toast"],
}).flatMap(([tone, fills]) => fills.map((fill) => [tone, fill]));

describe.each([
  ["light", LIGHT_THEME, MD3LightTheme],
  ["dark", DARK_THEME, MD3DarkTheme],
])("the %s theme", (_, { colors }, paperTheme) => {
  it.each(TEXT_PAIRS)("shows %s on %s at 4.5:1 or more", (tone, fill) => {
    expect(getContrastRatio(colors[tone], colors[fill])).toBeGreaterThanOrEqual(
      4.5,
    );
  });

  it.each(colors.players)(
    "shows an initial on %s at 4.5:1 or more",
    (playerColor) => {
      expect(
        getContrastRatio(colors.onPlayer, playerColor),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );

  it("shows ladder lines at 3:1 or more", () => {
    expect(
      getContrastRatio(colors.ladderLine, colors.surface),
    ).toBeGreaterThanOrEqual(3);
  });

  it("keeps only black from Paper's default colors", () => {
    expect(
      Object.keys(colors).filter(
        (role) => colors[role] === paperTheme.colors[role],
      ),
    ).toEqual(["shadow", "scrim"]);
  });
});

it("shows a die's numeral at 4.5:1 or more", () => {
  expect(
    getContrastRatio(DIE_COLORS.ink, DIE_COLORS.facet),
  ).toBeGreaterThanOrEqual(4.5);
});
