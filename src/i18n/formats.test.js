import { formatCount, formatRelativeTime } from "./formats";

const NOW = new Date(2027, 1, 14, 21, 0);

test.each([
  [new Date(2027, 1, 14, 21, 5), "Just now", "たった今"],
  [new Date(2027, 1, 14, 20, 59, 30), "Just now", "たった今"],
  [new Date(2027, 1, 14, 20, 1), "59 min", "59分前"],
  [new Date(2027, 1, 13, 21, 1), "23 h", "23時間前"],
  [new Date(2027, 1, 13, 8, 0), "Yesterday", "昨日"],
  [new Date(2027, 1, 12, 23, 0), "2 d", "2日前"],
  [new Date(2027, 1, 7, 12, 0), "Feb 7", "2月7日"],
  [new Date(2026, 11, 24, 12, 0), "Dec 24, 2026", "2026年12月24日"],
])("formatRelativeTime formats %s as %s and %s", (date, expectedEnglish, expectedJapanese) => {
  const texts = ["en", "ja"].map((language) => formatRelativeTime(date.toISOString(), NOW, language));

  expect(texts).toEqual([expectedEnglish, expectedJapanese]);
});

test.each([
  [0, "0", "0"],
  [9999, "9,999", "9,999"],
  [10_000, "10K", "1万"],
  [12_399, "12.3K", "1.2万"],
  [999_999, "999.9K", "99.9万"],
  [1_250_000, "1.2M", "125万"],
])("formatCount formats %d as %s and %s", (count, expectedEnglish, expectedJapanese) => {
  expect([formatCount(count, "en"), formatCount(count, "ja")]).toEqual([expectedEnglish, expectedJapanese]);
});
