import { valibotResolver } from '@hookform/resolvers/valibot';
import { captionSchema } from '@wayside/core';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import * as v from 'valibot';
import type { Adapters, ImageSource, LocalImage } from '../adapters';
import { useAdapters } from '../context/ServicesContext';
import { describeErrorCode } from '../utils/errorText';
import { calculateMaxSidePixels, findSizeError } from '../utils/pickedPhoto';

const captionFormSchema = v.object({ caption: captionSchema });

export type PhotoPickerState =
  | { status: 'idle' }
  | { status: 'picking' | 'denied'; source: ImageSource }
  | { status: 'failed'; message: string }
  | { status: 'picked'; image: LocalImage };

export interface PhotoPicker {
  state: PhotoPickerState;
  /** Outlives the preview, so that Retake keeps the caption. */
  captionForm: UseFormReturn<v.InferOutput<typeof captionFormSchema>>;
  pickImage: (source: ImageSource) => Promise<void>;
  clearImage: () => void;
}

const FAILED_STATES: Record<ImageSource, PhotoPickerState> = {
  camera: {
    status: 'failed',
    message: 'Couldn’t take a photo. Try again, or choose one from your library.',
  },
  library: { status: 'failed', message: describeErrorCode('image_corrupt') },
};

async function pickCompressedImage(
  { imagePicker, imageCompressor }: Adapters,
  source: ImageSource,
): Promise<PhotoPickerState> {
  const result = await imagePicker.pickImage(source);
  switch (result.status) {
    case 'cancelled':
      return { status: 'idle' };
    case 'denied':
      return { status: 'denied', source };
    case 'failed':
      return FAILED_STATES[source];
    case 'picked': {
      const errorCode = findSizeError(result.image, result.byteCount);
      if (errorCode) {
        return { status: 'failed', message: describeErrorCode(errorCode) };
      }
      const maxSidePixels = calculateMaxSidePixels(result.image);
      const image = await imageCompressor.compressImage(result.image, maxSidePixels);
      return { status: 'picked', image };
    }
  }
}

/** The state that `PhotoSourcePicker` and `PhotoPreview` share. */
export function usePhotoPicker(): PhotoPicker {
  const adapters = useAdapters();
  const [state, setState] = useState<PhotoPickerState>({ status: 'idle' });
  const captionForm = useForm({
    resolver: valibotResolver(captionFormSchema),
    defaultValues: { caption: '' },
  });

  async function pickImage(source: ImageSource): Promise<void> {
    Keyboard.dismiss();
    setState({ status: 'picking', source });
    setState(await pickCompressedImage(adapters, source).catch(() => FAILED_STATES[source]));
  }

  return { state, captionForm, pickImage, clearImage: () => setState({ status: 'idle' }) };
}
