/** `crypto.randomUUID` needs HTTPS, which an office on a company's own network may lack. */
export const randomId = (): string => crypto.getRandomValues(new Uint32Array(4)).join('-');
