import { addPhoto } from '@/actions/media';

import { ORDER_ID } from '../order/renderOrder';

export async function addPhotos(app, photoCount) {
  for (let index = 0; index < photoCount; index += 1) {
    const uri = app.phone.mediaFiles.createCacheFile('photo');
    await addPhoto(app.driver, { id: `photo-${index}`, orderId: ORDER_ID, uri });
  }
}
