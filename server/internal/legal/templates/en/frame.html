{{define "content"}}
<main>
  <h1>{{template "title"}}</h1>
  {{template "sections" .Data}}
</main>
<nav aria-label="Other pages">
  <a href="terms?locale=en">Terms</a>
  <a href="privacy?locale=en">Privacy</a>
  <a href="guidelines?locale=en">Guidelines</a>
  <a href="contact?locale=en">Contact</a>
  <a href="?locale=ja" lang="ja">日本語</a>
</nav>
{{end}}

{{define "email"}}<a href="mailto:{{.ContactEmail}}">{{.ContactEmail}}</a>{{end}}
