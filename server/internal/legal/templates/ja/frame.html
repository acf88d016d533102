{{define "content"}}
<main>
  <h1>{{template "title"}}</h1>
  {{template "sections" .Data}}
</main>
<nav aria-label="ほかのページ">
  <a href="terms?locale=ja">利用規約</a>
  <a href="privacy?locale=ja">プライバシー</a>
  <a href="guidelines?locale=ja">ガイドライン</a>
  <a href="contact?locale=ja">お問い合わせ</a>
  <a href="?locale=en" lang="en">English</a>
</nav>
{{end}}

{{define "email"}}<a href="mailto:{{.ContactEmail}}">{{.ContactEmail}}</a>{{end}}
