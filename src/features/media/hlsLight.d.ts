// The light build has the full build's API, and ships without types of its own.
declare module 'hls.js/light' {
  export { default } from 'hls.js';
}
