import { parseApiUrl } from "./apiUrl";

test("spaces and a trailing slash are removed", () => {
  expect(parseApiUrl(" https://api.example.com/ ")).toBe("https://api.example.com");
});

test.each([undefined, "", "api.example.com", "https://"])("%p is refused with the setting's name", (value) => {
  expect(() => parseApiUrl(value)).toThrow("EXPO_PUBLIC_API_URL");
});
