// React Native has this global, but its Jest preset does not.
global.requestIdleCallback = callback => setTimeout(callback, 0);
