import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';

type FakeImage = { width: number; height: number; bytesPerPixel: number };

export const SaveFormat = { JPEG: 'jpeg' };

/** An image file is the JSON of a FakeImage. Its JPEG grows with its area and quality. */
export const ImageManipulator = {
  manipulate(uri: string) {
    let resizedWidth: number | undefined;
    return {
      resize: ({ width }: { width: number }) => (resizedWidth = width),
      release: () => {},
      async renderAsync() {
        const original: FakeImage = JSON.parse(await new File(uri).text());
        const width = resizedWidth ?? original.width;
        const height = Math.round((original.height * width) / original.width);
        async function saveAsync({ compress }: { compress: number }) {
          const file = new File(Paths.cache, `${randomUUID()}.jpg`);
          file.write(
            new Uint8Array(Math.round(width * height * original.bytesPerPixel * compress)),
          );
          return { uri: file.uri };
        }
        return { width, height, saveAsync, release: () => {} };
      },
    };
  },
};
