/** A poster is kept small, because the board loads one for each visible lot. */
export const POSTER_MAX_SIDE = 480;
export const POSTER_JPEG_QUALITY = 0.6;
