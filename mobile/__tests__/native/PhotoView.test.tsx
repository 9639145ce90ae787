import { fireEvent, render, screen } from '@testing-library/react-native';
import { PhotoView } from '../../src/adapters/native/PhotoView';

jest.mock('expo-image', () => ({ Image: require('react-native').View }));

const URI = 'https://api.wayside.example/photos/1/image';
const HEADERS = { Authorization: 'Bearer token' };

function renderPhoto(props = {}) {
  render(<PhotoView uri={URI} contentFit="cover" accessibilityLabel="Tomatoes" {...props} />);
  return screen.getByRole('image', { name: 'Tomatoes' });
}

test('caches a public photo', () => {
  expect(renderPhoto()).toHaveProp('cachePolicy', 'memory-disk');
});

test('sends the headers of a non-public photo', () => {
  expect(renderPhoto({ headers: HEADERS })).toHaveProp('source', { uri: URI, headers: HEADERS });
});

test('does not cache a non-public photo', () => {
  expect(renderPhoto({ headers: HEADERS })).toHaveProp('cachePolicy', 'none');
});

test('reports a load failure', () => {
  const onError = jest.fn();

  fireEvent(renderPhoto({ onError }), 'error', { error: 'status 404' });

  expect(onError).toHaveBeenCalledTimes(1);
});
