{{define "title"}}Terms of Service{{end}}

{{define "sections"}}
<p class="lead">Koyoi is run by {{.Name}}. By creating an account you agree to these terms.</p>
<section>
  <h2>Your account</h2>
  <p>You must be 17 or older. Keep your email account and passkeys to yourself: whoever has them can sign in as you. We can’t restore an account if you lose both.</p>
</section>
<section>
  <h2>What you post</h2>
  <p>Your stories, comments and photos stay yours. You allow us to store them, resize them and show them to other members, and you allow members to share a story as an image. Post only what you have the right to post.</p>
</section>
<section>
  <h2>Conduct</h2>
  <p>Follow the <a href="guidelines?locale=en">Community Guidelines</a>. We have no tolerance for objectionable content or abusive behaviour. We may hide content, end anonymous posting or ban an account that breaks them. Don’t try to identify other members, collect their data or disrupt the service.</p>
</section>
<section>
  <h2>Premium</h2>
  <ul>
    <li>Premium is a subscription of one, six or twelve months, charged by the App Store or Google Play at the price shown before you buy.</li>
    <li>It renews automatically unless you cancel it in the store at least 24 hours before the term ends. Refunds follow the store’s rules.</li>
    <li>One subscription unlocks one account at a time. When it ends, your existing stories keep their backgrounds.</li>
    <li>Deleting your account or the app does not cancel it.</li>
  </ul>
</section>
<section>
  <h2>Leaving</h2>
  <p>You can export your data and delete your account in Settings at any time. Deletion can’t be undone.</p>
</section>
<section>
  <h2>Our responsibility</h2>
  <p>Stories and answers come from members and are not professional advice. The service may sometimes be unavailable. As far as the law allows, we aren’t liable for what members post or for indirect losses. Nothing here limits your rights as a consumer, or our liability for intent or gross negligence.</p>
</section>
<section>
  <h2>Changes and questions</h2>
  <p>We publish changes to these terms on this page. Send questions to {{template "email" .}}.</p>
</section>
{{end}}
