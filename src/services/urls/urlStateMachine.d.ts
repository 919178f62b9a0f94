// The main entry of whatwg-url needs ArrayBuffer features that Hermes lacks. This module is its parser alone.
declare module 'whatwg-url/lib/url-state-machine' {
  export { parseURL, serializeHost, serializePath } from 'whatwg-url';
}
