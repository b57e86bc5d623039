export function isWebUrl(url) {
  return /^https?:\/\/[^/]/i.test(url);
}

export function getUrlHost(url) {
  return new URL(url).hostname.replace(/^www\./, '');
}
