const MIN_FRAMED_WINDOW_WIDTH = 900;

// A wide window loads this page again in a phone-sized iframe, so that the app's window dimensions
// and modals match the frame.
if (window.innerWidth >= MIN_FRAMED_WINDOW_WIDTH) {
  const frame = document.createElement('iframe');
  frame.className = 'phone-frame';
  frame.title = 'Wayside';
  // A browser does not load an iframe whose URL equals its parent's.
  frame.src = '/?framed';
  document.getElementById('root')?.append(frame);
} else {
  void import('./main');
}
