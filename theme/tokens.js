export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 };
export const FONT_SIZES = { compact: 12, caption: 14, body: 16, heading: 20, title: 24 };
export const CORNER_RADIUS = 6;
export const TOUCH_TARGET = 48;
export const MAX_CONTENT_WIDTH = 720;
export const LARGE_TEXT_SCALE = 1.3;
