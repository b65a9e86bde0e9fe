/** Every stated limit of the product. Each sits well above real use. */
export const LIMITS = {
  decimalPlaces: 6,
  /** Keeps a quantity with six decimals within the 15 digits that a JSON number holds exactly. */
  quantity: 999_999_999,
  /** Minor units, for one item and for a whole project; below 2^53, so sums stay exact. */
  amount: 9_000_000_000_000_000,
  shortText: 200,
  chapterText: 1_000,
  longText: 4_000,
  entriesPerSession: 5_000,
  photosPerEntry: 10,
  photoBytes: 15 * 1024 * 1024,
  photoPixels: 60_000_000,
  unclaimedPhotosPerUser: 5_000,
  unclaimedPhotoDays: 30,
  shapePoints: 10_000,
  fenceRadiusM: 50_000,
  propertiesPerRequest: 20_000,
  itemsPerRequest: 100_000,
  sessionsPerRequest: 50,
  bundlePhotos: 2_000,
  passwordMin: 8,
  passwordMax: 200,
} as const;

export const PHOTO_LONG_EDGE_PX = 1920;
export const PHOTO_JPEG_QUALITY = 0.7;
