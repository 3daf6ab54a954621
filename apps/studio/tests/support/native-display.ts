import type { SkPicture } from '@shopify/react-native-skia';

/** What Skia's native view holds. */
export const display: { picture?: SkPicture } = {};

export const skiaViewApi = {
  setJsiProperty(_nativeId: number, _name: 'picture', picture: SkPicture & { ref: { clone(): unknown } }) {
    display.picture?.dispose();
    // As the native view does, it keeps a reference of its own.
    display.picture = Object.assign(Object.create(Object.getPrototypeOf(picture)), picture, {
      ref: picture.ref.clone(),
    });
  },
};
