// The browser build has no navigation gestures.
export { Fragment as GestureRoot } from 'react';
