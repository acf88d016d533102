{{define "title" -}}
  {{if not .Data.ReturnURL}}このリンクは使えません
  {{- else if .Data.IsRegistration}}パスキーを追加
  {{- else}}おかえりなさい{{end}}
{{- end}}

{{define "lead"}}
  {{if not .Data.ReturnURL}}このページを閉じて、Koyoiアプリからやり直してください。
  {{else if .Data.IsRegistration}}顔認証・指紋認証・画面ロックで、メールを受け取らずにログインできます。パスキーにユーザーIDや名前は表示されません。
  {{else}}顔認証・指紋認証・画面ロックでログインします。{{end}}
{{end}}

{{define "start"}}{{if .Data.IsRegistration}}パスキーを作成{{else}}パスキーでログイン{{end}}{{end}}
{{define "return"}}Koyoiに戻る{{end}}
{{define "cancel"}}キャンセル{{end}}

{{define "failures"}}
  <p data-failure="cancelled" hidden>完了しませんでした。もう一度お試しください。</p>
  <p data-failure="duplicate" hidden>この端末には、このアカウントのパスキーがすでにあります。</p>
  <p data-failure="unsupported" hidden>このブラウザではパスキーを使えません。メールでログインしてください。</p>
  <p data-failure="refused" hidden>このパスキーは使えませんでした。別のパスキーか、メールでログインしてください。</p>
  <p data-failure="expired" hidden>ページの有効期限が切れました。Koyoiに戻ってやり直してください。</p>
  <p data-failure="limited" hidden>試行回数が多すぎます。しばらくしてからお試しください。</p>
  <p data-failure="unreachable" hidden>接続できません。通信環境を確認して、もう一度お試しください。</p>
{{end}}
