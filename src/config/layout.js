export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const RADIUS = { small: 11, input: 14, button: 18, card: 22, hero: 28 };

export const MIN_TOUCH_SIZE = 44;

/** Width of the centered content column on a tablet, screen padding included. */
export const MAX_CONTENT_WIDTH = 600;

/** Centers a view at the content width, with the screen padding. */
export const CONTENT_COLUMN = {
  width: "100%",
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: "center",
  paddingHorizontal: SPACING.lg,
};

/** Font scale cap for text inside a control that cannot grow in width. */
export const CONTROL_MAX_FONT_SCALE = 1.25;
