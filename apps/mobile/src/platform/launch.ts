// A phone expects the app and its background task to be registered by the time that the bundle has run.
import '../start';
