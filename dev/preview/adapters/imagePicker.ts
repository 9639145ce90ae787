import type { ImagePicker, ImageSource } from '../../../mobile/src/adapters';

function chooseFile(source: ImageSource): Promise<File | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*';
  input.hidden = true;
  if (source === 'camera') {
    input.capture = 'environment';
  }
  document.body.append(input);

  return new Promise<File | undefined>((resolve) => {
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  }).finally(() => input.remove());
}

export const imagePicker: ImagePicker = {
  async pickImage(source) {
    const file = await chooseFile(source);
    if (!file) {
      return { status: 'cancelled' };
    }
    try {
      const { width, height } = await createImageBitmap(file);
      const image = { uri: URL.createObjectURL(file), width, height };
      return { status: 'picked', image, byteCount: file.size };
    } catch {
      return { status: 'failed' };
    }
  },
};
