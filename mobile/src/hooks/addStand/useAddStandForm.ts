import { valibotResolver } from '@hookform/resolvers/valibot';
import { useQuery } from '@tanstack/react-query';
import { type Coordinates, newStandSchema } from '@wayside/core';
import { useEffect, useEffectEvent } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import * as v from 'valibot';
import { useServices } from '../../context/ServicesContext';
import { fetchAddress } from '../../lib/geocoding';

const formSchema = v.omit(newStandSchema, ['id', 'lat', 'lng']);

export type AddStandValues = v.InferOutput<typeof formSchema>;

/** The fields of a new stand. Its address follows `pinCoordinates` until the user edits it. */
export function useAddStandForm(pinCoordinates: Coordinates): UseFormReturn<AddStandValues> {
  const { apiClient } = useServices();
  const form = useForm({
    resolver: valibotResolver(formSchema),
    defaultValues: {
      name: '',
      address: '',
      categories: [],
      otherGoods: '',
      hours: null,
      accessNote: '',
    },
    // The screen scrolls to the first error, which may not be in a text field.
    shouldFocusError: false,
  });
  const isAddressEdited = form.formState.dirtyFields.address;
  const { data, isFetching } = useQuery({
    queryKey: ['address', pinCoordinates],
    queryFn: ({ signal }) => fetchAddress(apiClient, pinCoordinates, signal),
    staleTime: Infinity,
  });

  // As the field's default, a suggestion does not count as an unsaved change.
  const suggestAddress = useEffectEvent((defaultValue: string) => {
    if (!isAddressEdited) {
      form.resetField('address', { defaultValue });
    }
  });
  useEffect(() => {
    // Without a response, the previous pin's address is cleared and the server fills in the new one.
    if (!isFetching) {
      suggestAddress(data?.address ?? '');
    }
  }, [data, isFetching]);

  return form;
}
