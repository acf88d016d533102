{{define "title"}}Community Guidelines{{end}}

{{define "sections"}}
<p class="lead">People tell Koyoi things they can’t say anywhere else. Help keep it that kind of place.</p>
<section>
  <h2>Protect everyone’s identity</h2>
  <p>Don’t post real names, addresses, schools, workplaces, phone numbers or social media IDs, or photos of people who haven’t agreed. Never guess at or reveal who a member is, and never out anyone.</p>
</section>
<section>
  <h2>Be kind</h2>
  <p>Every kind of love is welcome here. No harassment, threats or hate, and no encouraging stalking, violence or self-harm. When someone asks for advice, answer the way a good friend would.</p>
</section>
<section>
  <h2>Keep it non-explicit</h2>
  <p>No sexually explicit text or images, and no asking for sex or paid dates. Anything that sexualizes a minor, or seeks to meet one, leads to a ban and may be reported to the authorities.</p>
</section>
<section>
  <h2>No spam</h2>
  <p>No advertising, scams, impersonation or repeated posts, and nothing that belongs to someone else.</p>
</section>
<section>
  <h2>When something is wrong</h2>
  <p>Report a story, comment or profile from its menu. Its author isn’t told who reported it. A story or comment reported by three members is hidden until a moderator has looked. You can also mute a member, and they aren’t told.</p>
  <p>To appeal a decision, write to {{template "email" .}}. If someone is in danger, call your local emergency number first.</p>
</section>
{{end}}
