import './src/platform/launch';
