// The server may draw a meal's image for two minutes before it sends the first byte.
const TIMEOUT_MS = 180_000;

/**
 * Uses XMLHttpRequest because only its timeout reaches the phone's HTTP client. expo-file-system's
 * downloads keep that client's default (10 s on Android, 60 s on iOS), and fetch cannot set one.
 */
export function downloadBytes(url) {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('GET', url);
    request.responseType = 'arraybuffer';
    request.timeout = TIMEOUT_MS;
    request.onload = () => {
      if (request.status === 200) resolve(new Uint8Array(request.response));
      else reject(new Error(`The download was answered with status ${request.status}.`));
    };
    request.onerror = () => reject(new Error('The download failed.'));
    request.ontimeout = () => reject(new Error('The download timed out.'));
    request.send();
  });
}
