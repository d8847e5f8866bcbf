// Started once the bundle's own frame has left the stack. Any error thrown under it, even one that a library
// catches, makes Chromium parse the whole cached bundle again for its line numbers.
queueMicrotask(() => require('../start'));
