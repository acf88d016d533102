{{define "title"}}お問い合わせ{{end}}

{{define "sections"}}
<p class="lead">Koyoiは{{.Name}}が運営しています。</p>
<section>
  <h2>メールで問い合わせる</h2>
  <p>{{template "email" .}}</p>
  <p>メールではアドレスが運営者に伝わります。ユーザーIDは、必要な場合にのみお書きください。運営者が確認コードをお聞きすることはありません。</p>
</section>
<section>
  <h2>通報する</h2>
  <p>投稿・コメント・プロフィールのメニューから通報するのが、いちばん早い方法です。</p>
</section>
<section>
  <h2>プレミアムの解約・返金</h2>
  <p>定期購入は、App StoreまたはGoogle Playのアカウントで管理できます。</p>
</section>
<section>
  <h2>アカウントを削除する</h2>
  <p>アプリの設定から削除できます。</p>
</section>
{{end}}
