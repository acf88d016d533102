export default {
  required: "Write something here first.",
  tooLong: "That's over the limit. Shorten it a little.",
  tooShort: "Type at least 2 characters.",
  unsupportedCharacter: "This has a hidden character that can't be saved. Retype the pasted part.",
  email: "Enter an email address like name@example.com.",
  code: "Enter the 6-digit code.",
  handle: "Use 3 to 20 letters, digits or underscores.",
  hashtag: "A hashtag can't contain spaces.",
};
