import { PEACHAM } from './builders';
import { createJpeg } from './images';
import { requestAs } from './testServer';

export function postStand(user, fields = {}) {
  return requestAs(user)
    .post('/stands')
    .send({ name: 'Miller’s Farm Stand', ...PEACHAM, categories: ['eggs'], ...fields });
}

export async function postPhoto(user, { file = undefined, ...fields }) {
  const fileContent = file ?? (await createJpeg());
  return requestAs(user).post('/photos').field(fields).attach('file', fileContent, 'photo.jpg');
}

export function moveNorth({ lat, lng }, meters) {
  return { lat: lat + meters / 111_195, lng };
}
