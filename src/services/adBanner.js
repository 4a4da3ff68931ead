/**
 * The AdBanner service over a component that ships with the app, so it makes no
 * request. `load()` resolves to the banner component; a rejection collapses the slot.
 */
export const createBundledAdBanner = (BannerComponent) => ({
  load: async () => BannerComponent,
});
