/** How styles are usually rated. `npm run bench -- --data PATH adviceCalibration` prints these values. */
export const STYLE_RATINGS = {
  /** Stars for each factor of e in the style's usual price. */
  starsPerLogPrice: 0.25,
  /** Stars above what the price predicts. A style adds those of the styles that contain it. */
  offsets: {} as Record<string, number>,
};
