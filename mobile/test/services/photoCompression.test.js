import { compressPhoto } from "../../services/photoCompression.js";

const SOURCE_URI = "source.heic";

/** Returns a photos adapter whose JPEG size is proportional to the quality. */
function createPhotos(byteCountAtFullQuality) {
  return {
    encodeJpeg: jest.fn(async (uri, { quality }) => ({
      uri: `quality-${quality}.jpg`,
      byteCount: byteCountAtFullQuality * quality,
    })),
    deletePhoto: jest.fn(),
  };
}

test.each([
  ["keeps the best quality for a plain photo", 300_000, "quality-0.7.jpg"],
  ["lowers the quality to get under 400 KB", 700_000, "quality-0.55.jpg"],
  ["accepts up to 2 MB instead of an illegible quality", 4_000_000, "quality-0.4.jpg"],
])("compression %s", async (behaviour, byteCountAtFullQuality, expectedUri) => {
  expect(await compressPhoto(createPhotos(byteCountAtFullQuality), SOURCE_URI)).toBe(expectedUri);
});

test("a photo that stays over 2 MB is refused", async () => {
  await expect(compressPhoto(createPhotos(9_000_000), SOURCE_URI)).rejects.toMatchObject({
    code: "photo_unreadable",
  });
});

test("the full-size image is decoded once", async () => {
  const photos = createPhotos(4_000_000);

  await compressPhoto(photos, SOURCE_URI);

  expect(photos.encodeJpeg.mock.calls.filter(([uri]) => uri === SOURCE_URI)).toHaveLength(1);
});

test("every file except the result is deleted", async () => {
  const photos = createPhotos(700_000);

  await compressPhoto(photos, SOURCE_URI);

  const expectedUris = [SOURCE_URI, "quality-0.95.jpg", "quality-0.7.jpg"];
  expect(photos.deletePhoto.mock.calls.flat()).toEqual(expectedUris);
});
