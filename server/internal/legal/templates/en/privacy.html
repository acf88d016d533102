{{define "title"}}Privacy Policy{{end}}

{{define "sections"}}
<p class="lead">{{.Name}} runs Koyoi and is responsible for your data. We never ask for your real name, contacts or location. There are no ads or trackers, and we don’t sell data.</p>
<section>
  <h2>What we store</h2>
  <ul>
    <li><b>Sign-in:</b> a keyed hash of your email address, not the address; a hash of your latest code; when each session began and ends; and the public key and authenticator model of each passkey, with when it was added and last used.</li>
    <li><b>Profile:</b> your handle, display name, bio, avatar, interests, sharing preference, role and date of joining.</li>
    <li><b>Activity:</b> your stories, comments, likes, follows, mutes, hidden stories, reports and notifications.</li>
    <li><b>Photos:</b> re-encoded without location or other metadata. One that you never use is erased after seven days.</li>
    <li><b>Calendar:</b> your entries with their photos and reminder times, so that they sync.</li>
    <li><b>Push:</b> if you turn it on, your device’s push token, platform, language and toggles.</li>
    <li><b>Premium:</b> the store’s subscription identifier, your plan and its expiry. We never see payment details.</li>
    <li><b>Moderation:</b> a copy of reported text, which stays even if you edit or delete the original, and the decisions made about it.</li>
  </ul>
  <p>We use these only to run Koyoi and keep it safe. Koyoi’s logs hold no text, email address or IP address. To limit abuse, we count sign-in requests for up to a day under a keyed hash of the IP address and of the email address. Drafts and recent searches stay on your device.</p>
</section>
<section>
  <h2>Who sees what</h2>
  <ul>
    <li><b>Members</b> see your handle, display name, avatar, bio, follow counts, stories and comments. They are told when you follow them, or like or comment on their story. Anyone with the exact link to a story photo or avatar can open it.</li>
    <li><b>Anonymous stories</b> and your comments under them show no author, to members or to moderators.</li>
    <li><b>Moderators</b> also see reported content, but not who reported it. They can’t see your calendar.</li>
    <li><b>We,</b> as the operator, have access to the database. It records who wrote each anonymous story, and calendars are not end-to-end encrypted. Given an email address, we can find its account.</li>
  </ul>
</section>
<section>
  <h2>Who else receives data</h2>
  <ul>
    <li>Our hosting provider holds the data above and carries your connection.</li>
    <li>Our mail provider receives your address and the code when you sign in by email.</li>
    <li>Apple or Google delivers push notifications, which name no member and quote no story, and confirms subscriptions.</li>
    <li>Authorities, only where the law requires it.</li>
  </ul>
</section>
<section>
  <h2>Export and deletion</h2>
  <p>In Settings you can export your profile, stories, comments, calendar and photos, or delete your account. Deletion hides everything at once, anonymous stories included, and erases it within 30 days. Your handle is held for 30 days so that nobody can pose as you. Moderation decisions and reports that you made remain without any link to you.</p>
</section>
<section>
  <h2>Questions</h2>
  <p>To ask about your data or use your rights over it, write to {{template "email" .}}. We publish changes to this policy on this page.</p>
</section>
{{end}}
