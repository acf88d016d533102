{{define "title"}}Contact{{end}}

{{define "sections"}}
<p class="lead">Koyoi is run by {{.Name}}.</p>
<section>
  <h2>Write to us</h2>
  <p>{{template "email" .}}</p>
  <p>An email shows us your address, so mention your handle only if we need it to help you. We will never ask for your sign-in code.</p>
</section>
<section>
  <h2>Report something</h2>
  <p>The quickest way is Report, in the menu of the story, comment or profile.</p>
</section>
<section>
  <h2>Cancel Premium or ask for a refund</h2>
  <p>Subscriptions are managed in your App Store or Google Play account.</p>
</section>
<section>
  <h2>Delete your account</h2>
  <p>Open Settings in the app and choose Delete account.</p>
</section>
{{end}}
