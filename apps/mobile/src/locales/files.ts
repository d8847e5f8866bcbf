/** Each `<language>/<namespace>.json` beside this file, gathered by the bundler. */
export const files = require.context('.', true, /\.json$/);
