export const VIDEO = 'aB3_dE6-gH9';
export const ID = '1aB2cD3eF4gH5iJ6kL7mN8';
export const YOUTUBE = 'https://www.youtube.com';
export const WATCH = `${YOUTUBE}/watch?v=${VIDEO}`;
export const SHORT = `https://youtu.be/${VIDEO}`;
export const SPOTIFY = 'https://open.spotify.com';
export const TRACK = `${SPOTIFY}/track/${ID}`;
