/** Validates the server address setting and removes its trailing slash, so that a path can be appended. */
export function parseApiUrl(value = "") {
  const address = value.trim().replace(/\/+$/, "");
  if (!/^https?:\/\/[^\s/]/i.test(address)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an address such as https://api.example.com, but is "${value}".`);
  }
  return address;
}
