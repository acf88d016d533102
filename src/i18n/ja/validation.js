export default {
  required: "入力してください。",
  tooLong: "文字数が上限を超えています。",
  tooShort: "2文字以上入力してください。",
  unsupportedCharacter: "保存できない文字が含まれています。貼り付けた部分を入力し直してください。",
  email: "name@example.com の形式で入力してください。",
  code: "6桁のコードを入力してください。",
  handle: "英数字とアンダースコアで3〜20文字にしてください。",
  hashtag: "ハッシュタグにスペースは使えません。",
};
