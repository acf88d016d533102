{{define "content"}}
<main class="prompt">
  <div class="prompt-message">
    <svg viewBox="0 0 24 24" aria-hidden="true">
      <circle cx="8" cy="16" r="5" />
      <path d="M11.5 12.5 21 3M18 6l3 3M15 9l2 2" />
    </svg>
    <h1>{{template "title" .}}</h1>
    <p class="lead">{{template "lead" .}}</p>
    <div role="alert">{{template "failures"}}</div>
  </div>
  {{if .Data.ReturnURL}}
  <button id="start" class="button">{{template "start" .}}</button>
  <a id="return" class="button" href="{{.Data.ReturnURL}}" hidden>{{template "return"}}</a>
  <a id="cancel" class="button secondary" href="{{.Data.ReturnURL}}&amp;error=access_denied">{{template "cancel"}}</a>
  <script type="module" src="/static/passkey.js"></script>
  {{end}}
</main>
{{end}}
