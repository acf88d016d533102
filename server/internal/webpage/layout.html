<!doctype html>
<html lang="{{.Locale}}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="theme-color" content="#f6f2ea" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#14121a" media="(prefers-color-scheme: dark)" />
    <title>{{template "title" .}} · Koyoi</title>
    <link rel="icon" href="/static/icon.svg" />
    <link rel="stylesheet" href="/static/page.css" />
  </head>
  <body>
    <header class="wordmark"><img src="/static/icon.svg" alt="" />Koyoi</header>
    {{template "content" .}}
  </body>
</html>
