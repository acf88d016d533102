{{define "title" -}}
  {{if not .Data.ReturnURL}}This link doesn’t work
  {{- else if .Data.IsRegistration}}Add a passkey
  {{- else}}Welcome back{{end}}
{{- end}}

{{define "lead"}}
  {{if not .Data.ReturnURL}}Close this page and start again in the Koyoi app.
  {{else if .Data.IsRegistration}}Sign in with your face, fingerprint or screen lock, with no email in your inbox. The passkey doesn’t show your handle or name.
  {{else}}Use your face, fingerprint or screen lock to sign in.{{end}}
{{end}}

{{define "start"}}{{if .Data.IsRegistration}}Create passkey{{else}}Sign in with passkey{{end}}{{end}}
{{define "return"}}Return to Koyoi{{end}}
{{define "cancel"}}Cancel{{end}}

{{define "failures"}}
  <p data-failure="cancelled" hidden>That didn’t finish. Try again when you’re ready.</p>
  <p data-failure="duplicate" hidden>This device already has a passkey for your account.</p>
  <p data-failure="unsupported" hidden>Passkeys aren’t available in this browser. You can sign in by email instead.</p>
  <p data-failure="refused" hidden>We couldn’t accept that passkey. Try another one, or sign in by email.</p>
  <p data-failure="expired" hidden>This page has expired. Go back to Koyoi and start again.</p>
  <p data-failure="limited" hidden>Too many tries. Wait a while, then try again.</p>
  <p data-failure="unreachable" hidden>Can’t reach Koyoi. Check your connection and try again.</p>
{{end}}
