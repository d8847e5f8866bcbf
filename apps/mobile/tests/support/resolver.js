// Jest takes one resolver, and React Native and Reanimated each ask for their own.
const reactNative = require('@react-native/jest-preset/jest/resolver');
const reanimated = require('react-native-reanimated/jest/resolver');

module.exports = (path, options) =>
  reanimated(path, {
    ...options,
    defaultResolver: (request, narrowed) =>
      reactNative(request, { ...narrowed, defaultResolver: options.defaultResolver }),
  });
