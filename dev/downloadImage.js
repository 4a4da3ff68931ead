/** The browser preview's stand-in for the share sheet. */
export const downloadImage = (dataUri) => {
  const link = document.createElement("a");
  link.href = dataUri;
  link.download = "fairfall-result.png";
  link.click();
};
